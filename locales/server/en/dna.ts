export const dna = {};
