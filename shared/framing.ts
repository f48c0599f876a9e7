export const FRAMINGS = ['closeUp', 'mediumCloseUp', 'medium', 'threeQuarter', 'fullBody'] as const;
export type Framing = (typeof FRAMINGS)[number];
