export type ExtraRoutes = {
  Partners: undefined;
  Import: undefined;
};
