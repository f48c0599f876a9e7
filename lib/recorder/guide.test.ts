import { computeGuide, selectRatio } from './guide';

test('asks to turn the phone when no requested ratio suits its orientation', () => {
  expect(selectRatio(['16:9'], 'portrait').shouldTurnPhone).toBe(true);
});

test('guides the requested ratio that suits the orientation', () => {
  expect(selectRatio(['16:9', '4:5'], 'portrait')).toEqual({ ratio: '4:5', shouldTurnPhone: false });
});

test('accepts either orientation when the brief names no ratio', () => {
  expect(selectRatio([], 'landscape')).toEqual({ ratio: '16:9', shouldTurnPhone: false });
});

test('masks the top and bottom of a portrait picture for 4:5', () => {
  expect(computeGuide('medium', '4:5', 'portrait').crop).toEqual({
    left: 0,
    top: 0.1484375,
    width: 1,
    height: 0.703125,
  });
});
