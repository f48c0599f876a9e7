export * from './briefs';
export * from './dna-ideas';
export * from './drafts';
export * from './exports';
export * from './presentations';
export * from './projects';
export * from './rehearsals';
export * from './takes';
