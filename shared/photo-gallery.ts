export interface PhotoSize {
  width: number;
  height: number;
}

export const isLandscape = ({ width, height }: PhotoSize) => width > height;

/** Returns the rows of a gallery on a phone, in order: a landscape photo is alone, and adjacent portraits form pairs. */
export function groupIntoRows<Photo extends PhotoSize>(photos: Photo[]): Photo[][] {
  const rows: Photo[][] = [];
  for (const photo of photos) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && ![...lastRow, photo].some(isLandscape)) lastRow.push(photo);
    else rows.push([photo]);
  }
  return rows;
}

/** Returns the `rows` that share a line on a wide screen: two at a time, and three where one would be left over. */
export function groupIntoWideRows<Row>(rows: Row[]): Row[][] {
  if (rows.length === 0) return [];
  if (rows.length <= 3) return [rows];
  return [rows.slice(0, 2), ...groupIntoWideRows(rows.slice(2))];
}
