import type { Box } from '../geometry/types';

/** Returns `boxes` row by row, left to right. A row holds the boxes that start above the middle of its topmost one. */
export function sortInReadingOrder<Item extends Box>(boxes: readonly Item[]): Item[] {
  const rows: Item[][] = [];
  for (const box of [...boxes].sort((first, second) => first.y - second.y)) {
    const lastRow = rows.at(-1);
    if (lastRow && box.y <= lastRow[0].y + lastRow[0].h / 2) {
      lastRow.push(box);
    } else {
      rows.push([box]);
    }
  }
  return rows.flatMap(row => row.sort((first, second) => first.x - second.x));
}
