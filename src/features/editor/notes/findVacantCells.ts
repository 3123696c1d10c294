import { getBoxBounds } from '@inkhall/core/geometry/boxes';
import type { Box } from '@inkhall/core/geometry/types';
import type { Scene } from '@inkhall/core/scene/Scene';
import { findObstacles, isBoundsInBox } from '../items/findVacantBounds';
import { NOTE_GAP_RATIO, getCellPosition } from './noteGrid';

const MAX_SEARCHED_CELLS = 1000;

/** Returns up to `cellCount` vacant cells of `frame`, in reading order from `firstCell` and on its grid. */
export function findVacantCells(
  scene: Scene,
  frame: Box,
  firstCell: Box,
  cellCount: number,
): Box[] {
  const cellSize = { width: firstCell.w, height: firstCell.h };
  const gap = firstCell.w * NOTE_GAP_RATIO;
  const firstColumnIndex = Math.max(Math.floor((firstCell.x - frame.x) / (firstCell.w + gap)), 0);
  const columnCount = Math.ceil(frame.w / (firstCell.w + gap));
  const vacantCells: Box[] = [];
  for (let offset = 0; offset < MAX_SEARCHED_CELLS && vacantCells.length < cellCount; offset++) {
    const cellIndex = firstColumnIndex + offset;
    const columnOffset = (cellIndex % columnCount) - firstColumnIndex;
    const rowOffset = Math.floor(cellIndex / columnCount);
    const cell = { ...firstCell, ...getCellPosition(firstCell, cellSize, columnOffset, rowOffset) };
    const bounds = getBoxBounds(cell);
    if (isBoundsInBox(bounds, frame) && findObstacles(scene, bounds, gap).length === 0) {
      vacantCells.push(cell);
    }
  }
  return vacantCells;
}
