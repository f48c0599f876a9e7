import { listMissingTakeKinds } from './missing-takes';

const scene = { kind: 'scene' } as const;
const slate = { kind: 'slate' } as const;

test('a slate that is joined to the scene is missing until one is recorded', () => {
  expect(listMissingTakeKinds({ requiredFiles: [scene], needsSlate: true, takes: [scene, scene] })).toEqual(['slate']);
});

test('a second scene file needs a second scene take', () => {
  expect(listMissingTakeKinds({ requiredFiles: [scene, scene], needsSlate: false, takes: [scene] })).toEqual(['scene']);
});

test('one slate take serves both the slate file and the checklist item', () => {
  expect(listMissingTakeKinds({ requiredFiles: [slate, scene], needsSlate: true, takes: [scene, slate] })).toEqual([]);
});
