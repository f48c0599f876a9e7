import { groupIntoRows, groupIntoWideRows } from './photo-gallery';

const portrait = { width: 800, height: 1000 };
const landscape = { width: 1600, height: 900 };

test('adjacent portraits form pairs', () => {
  expect(groupIntoRows([portrait, portrait, portrait])).toEqual([[portrait, portrait], [portrait]]);
});

test('a landscape photo has its own row and keeps its position', () => {
  expect(groupIntoRows([portrait, landscape, portrait])).toEqual([[portrait], [landscape], [portrait]]);
});

test.each([
  [0, []],
  [1, [1]],
  [3, [3]],
  [4, [2, 2]],
  [5, [2, 3]],
])('%i rows form wide rows of the lengths %j', (rowCount, expectedLengths) => {
  const wideRows = groupIntoWideRows(Array(rowCount).fill([portrait]));

  expect(wideRows.map((rows) => rows.length)).toEqual(expectedLengths);
});
