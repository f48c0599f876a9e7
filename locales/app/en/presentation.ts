export const presentation = {};
