export type CipherServices = object;
