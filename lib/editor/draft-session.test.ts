import { createDraftContent } from '@/lib/draft/draft';

import { createDraftSession } from './draft-session';

function createSession(writeContent = jest.fn()) {
  const session = createDraftSession(createDraftContent(10_000), writeContent);
  return {
    ...session,
    writeContent,
    trimTo: (trimInMs: number) => session.applyEdit((content) => ({ ...content, trimInMs })),
    getTrimInMs: () => session.store.getState().content.trimInMs,
  };
}

test('undoes and redoes one edit at a time', () => {
  const session = createSession();
  session.trimTo(1000);
  session.trimTo(2000);

  session.undo();
  session.undo();
  session.redo();

  expect(session.getTrimInMs()).toBe(1000);
});

test('a new edit ends what can be redone', () => {
  const session = createSession();
  session.trimTo(1000);
  session.undo();

  session.trimTo(3000);
  session.redo();

  expect(session.getTrimInMs()).toBe(3000);
});

test('an amendment survives undo', () => {
  const session = createSession();
  session.trimTo(1000);

  session.amendHistory((content) => ({ ...content, trimOutMs: 9000 }));
  session.undo();

  expect(session.store.getState().content).toMatchObject({ trimInMs: 0, trimOutMs: 9000 });
});

test('writes only unsaved changes', () => {
  const session = createSession();
  session.trimTo(1000);

  session.save();
  session.save();

  expect(session.writeContent).toHaveBeenCalledTimes(1);
});

test('writes again after a failed write', () => {
  const session = createSession();
  session.writeContent.mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
  session.trimTo(1000);

  expect(session.save).toThrow('disk is full');
  session.save();

  expect(session.writeContent).toHaveBeenCalledTimes(2);
});

test('adopts what another screen saved, without writing it back', () => {
  const session = createSession();

  session.adoptStoredContent({ ...createDraftContent(10_000), trimInMs: 4000 });
  session.save();

  expect(session.getTrimInMs()).toBe(4000);
  expect(session.writeContent).not.toHaveBeenCalled();
});

test('keeps unsaved edits when the stored content has not changed', () => {
  const session = createSession();
  session.trimTo(1000);

  session.adoptStoredContent(createDraftContent(10_000));

  expect(session.getTrimInMs()).toBe(1000);
});
