export const takes = {};
