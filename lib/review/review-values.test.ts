import { EMPTY_VALUES, listConflicts, mergeValues } from './review-values';

const createLayers = ({ saved = {}, suggested = {}, edits = {}, checklistEdits = {} }) => ({
  saved: { ...EMPTY_VALUES, ...saved },
  suggested: { ...EMPTY_VALUES, ...suggested },
  edits,
  checklistEdits,
});

const suggestedSlate = { id: 'suggested-slate', label: 'Slate', topic: 'slate' };

test('a suggestion fills only the fields without a saved value', () => {
  const layers = createLayers({ saved: { maxFileMB: 50 }, suggested: { maxFileMB: 100, ratios: ['16:9'] } });

  expect(mergeValues(layers)).toMatchObject({ maxFileMB: 50, ratios: ['16:9'] });
});

test('a removed suggestion stays removed', () => {
  const layers = createLayers({ suggested: { maxFileMB: 100 }, edits: { maxFileMB: null } });

  expect(mergeValues(layers).maxFileMB).toBeNull();
});

test('a saved checklist topic is not suggested again', () => {
  const savedSlate = { id: 'row', label: 'Slate with agency', topic: 'slate' };
  const layers = createLayers({ saved: { checklist: [savedSlate] }, suggested: { checklist: [suggestedSlate] } });

  expect(mergeValues(layers).checklist).toEqual([savedSlate]);
});

test('checklist edits remove and add entries', () => {
  const added = { id: 'added', label: 'Bring the prop', topic: null };
  const checklistEdits = { 'suggested-slate': null, added };

  expect(mergeValues(createLayers({ suggested: { checklist: [suggestedSlate] }, checklistEdits })).checklist).toEqual([
    added,
  ]);
});

test('a conflict is a suggestion that differs from a saved value', () => {
  const layers = createLayers({ saved: { maxFileMB: 50, role: 'Mara' }, suggested: { maxFileMB: 100, role: 'Mara' } });

  expect(listConflicts(layers)).toEqual(['maxFileMB']);
});
