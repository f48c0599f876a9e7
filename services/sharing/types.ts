export type SharingServices = object;
