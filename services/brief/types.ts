export type BriefServices = object;
