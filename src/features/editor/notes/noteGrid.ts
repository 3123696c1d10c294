import type { Point, Size } from '@inkhall/core/geometry/types';
import { ORIGIN } from '../transforms/boxTransforms';

/** The space between notes, relative to a note's width. */
export const NOTE_GAP_RATIO = 0.1;

export function getSquareColumnCount(noteCount: number): number {
  return Math.ceil(Math.sqrt(noteCount));
}

/** Returns the top-left corner of a cell of the grid whose first cell is at `origin`. */
export function getCellPosition(
  origin: Point,
  cellSize: Size,
  columnIndex: number,
  rowIndex: number,
): Point {
  const gap = cellSize.width * NOTE_GAP_RATIO;
  return {
    x: origin.x + columnIndex * (cellSize.width + gap),
    y: origin.y + rowIndex * (cellSize.height + gap),
  };
}

export function getGridSize(cellSize: Size, columnCount: number, rowCount: number): Size {
  const lastCell = getCellPosition(ORIGIN, cellSize, columnCount - 1, rowCount - 1);
  return { width: lastCell.x + cellSize.width, height: lastCell.y + cellSize.height };
}

/** Returns the positions of `cellCount` cells, row by row. */
export function getGridPositions(
  origin: Point,
  cellSize: Size,
  cellCount: number,
  columnCount: number,
): Point[] {
  return Array.from({ length: cellCount }, (_, index) =>
    getCellPosition(origin, cellSize, index % columnCount, Math.floor(index / columnCount)),
  );
}
