/** Splits a typed list at line breaks and at the commas of Latin, Arabic and CJK text. */
export const splitList = (text: string) =>
  text
    .split(/[,，、،\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
