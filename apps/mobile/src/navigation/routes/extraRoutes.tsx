export type ExtraRoutes = {
  Notifications: undefined;
  Partners: undefined;
  Import: undefined;
};
