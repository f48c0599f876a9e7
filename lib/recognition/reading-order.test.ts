import { joinInReadingOrder } from './reading-order';

const createLine = (text, left, top, width = 100, height = 20) => ({
  text,
  frame: { left, top, width, height },
  recognizedLanguages: [],
});

test('puts a table’s values beside their labels', () => {
  const lines = [
    createLine('Deadline:', 0, 0),
    createLine('Role:', 0, 30),
    createLine('1 June', 200, 2),
    createLine('Nora', 200, 28),
  ];

  expect(joinInReadingOrder(lines)).toBe('Deadline: 1 June\nRole: Nora');
});

test('turns a vertical gap into a blank line', () => {
  expect(joinInReadingOrder([createLine('So go.', 0, 0), createLine('JONAH', 0, 60)])).toBe('So go.\n\nJONAH');
});

test('keeps the order of vertical text', () => {
  const lines = [createLine('一行目', 100, 0, 20, 200), createLine('二行目', 60, 0, 20, 200)];

  expect(joinInReadingOrder(lines)).toBe('一行目\n二行目');
});
