export const EDITOR_TOOLS = ['trim', 'reframe', 'subtitles', 'style', 'translate'] as const;
export type EditorTool = (typeof EDITOR_TOOLS)[number];

export type EditorRoutes = {
  Editor: { draftId: string; tool?: EditorTool };
  LanguageModels: undefined;
};
