export type RunServices = object;
