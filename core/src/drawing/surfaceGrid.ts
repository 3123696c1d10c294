import type { Bounds, Size } from '../geometry/types';

/** A surface is divided into this many columns and rows to track what lies above what. */
export const GRID_SIZE = 64;

/** Returns the inclusive column and row ranges within `margin` of `bounds`, or null when there are none. */
export function getCellRange(surface: Size, bounds: Bounds, margin: number): Bounds | null {
  const cellWidth = surface.width / GRID_SIZE;
  const cellHeight = surface.height / GRID_SIZE;
  const minX = Math.max(Math.floor((bounds.minX - margin) / cellWidth), 0);
  const minY = Math.max(Math.floor((bounds.minY - margin) / cellHeight), 0);
  const maxX = Math.min(Math.floor((bounds.maxX + margin) / cellWidth), GRID_SIZE - 1);
  const maxY = Math.min(Math.floor((bounds.maxY + margin) / cellHeight), GRID_SIZE - 1);
  return minX <= maxX && minY <= maxY ? { minX, minY, maxX, maxY } : null;
}
