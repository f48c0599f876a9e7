export const dna = {
  title: 'Casting DNA',
  keywords: 'Style keywords',
  keywordsPlaceholder: 'Gritty, warm, deadpan…',
  suggestions: 'Drama, Comedy, Commercial, Fashion, Creator, Pet',
  willSend: 'Only this text is sent',
  nothingToSend: 'Nothing yet',
  action: 'Get ideas',
  emptyTitle: 'Find a look for this role',
  emptyMessage: 'Describe the feeling in a few words, and get ideas for mood, wardrobe, palette and layout.',
  general: 'We don’t know those keywords yet, so these ideas are general.',
  saved: 'Saved to this project',
  pin: 'Keep {{title}} when asking again',
};
