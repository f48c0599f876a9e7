export type EditorRoutes = {
  Editor: { draftId: string; tool?: 'trim' | 'reframe' | 'subtitles' };
  LanguageModels: undefined;
};
