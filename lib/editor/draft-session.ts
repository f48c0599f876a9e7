import { createStore } from 'zustand/vanilla';

import { draftContentSchema, type DraftContent } from '@/lib/draft/draft';

export type DraftEdit = (content: DraftContent) => DraftContent;

export interface DraftSessionState {
  content: DraftContent;
  /** What the database holds. The draft has unsaved changes while this is not the same object as `content`. */
  savedContent: DraftContent;
  undoStack: DraftContent[];
  redoStack: DraftContent[];
}

const MAX_UNDO_COUNT = 100;

/** Holds a draft while it is edited. Edits are immutable, so history entries share whatever did not change. */
export function createDraftSession(initialContent: DraftContent, writeContent: (content: DraftContent) => void) {
  const store = createStore<DraftSessionState>(() => ({
    content: initialContent,
    savedContent: initialContent,
    undoStack: [],
    redoStack: [],
  }));

  function applyEdit(edit: DraftEdit): void {
    const { content, undoStack } = store.getState();
    const editedContent = edit(content);
    if (editedContent === content) return;
    const newUndoStack = [...undoStack, content].slice(-MAX_UNDO_COUNT);
    store.setState({ content: editedContent, undoStack: newUndoStack, redoStack: [] });
  }

  return {
    store,
    applyEdit,
    /** Applies `edit` to the whole history, for a derived result that undo must not remove. */
    amendHistory(edit: DraftEdit): void {
      const { content, undoStack, redoStack } = store.getState();
      store.setState({ content: edit(content), undoStack: undoStack.map(edit), redoStack: redoStack.map(edit) });
    },
    undo(): void {
      const { content, undoStack, redoStack } = store.getState();
      const previous = undoStack.at(-1);
      if (!previous) return;
      store.setState({ content: previous, undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, content] });
    },
    redo(): void {
      const { content, undoStack, redoStack } = store.getState();
      const next = redoStack.at(-1);
      if (!next) return;
      store.setState({ content: next, undoStack: [...undoStack, content], redoStack: redoStack.slice(0, -1) });
    },
    /** Writes unsaved changes. If `writeContent` throws, they stay unsaved. */
    save(): void {
      const { content, savedContent } = store.getState();
      if (content === savedContent) return;
      writeContent(content);
      store.setState({ savedContent: content });
    },
    /** Takes over what another screen saved, as a step that can be undone. */
    adoptStoredContent(storedContent: DraftContent): void {
      // Parsing puts the keys in the schema's order, in which the stored content has them.
      const savedJson = JSON.stringify(draftContentSchema.parse(store.getState().savedContent));
      if (JSON.stringify(storedContent) === savedJson) return;
      applyEdit(() => storedContent);
      store.setState({ savedContent: storedContent });
    },
  };
}
