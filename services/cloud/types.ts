export type CloudServices = object;
