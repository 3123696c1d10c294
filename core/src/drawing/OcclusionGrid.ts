import type { Bounds } from '../geometry/types';
import type { NoteItem } from '../protocol/boardItems';
import type { SceneEntry } from '../scene/Scene';
import { getNoteScale } from '../text/itemText';
import { NOTE_CORNER_RADIUS } from './drawNote';
import { getNoteColor, isOpaqueColor } from './itemColors';
import { getCellRange, GRID_SIZE } from './surfaceGrid';
import { HAIRLINE_WIDTH, toSurfaceBounds } from './surfaces';
import type { Surface } from './types';

/** A cell on the edges of this many notes counts as covered, which bounds the cost of a pile. */
const MAX_LAYER_COUNT = 32;

/** Finds the items that notes hide completely. Items must be added from the top down. */
export class OcclusionGrid {
  private readonly layerCounts = new Uint8Array(GRID_SIZE * GRID_SIZE);
  private readonly coveredFlags = new Uint8Array(GRID_SIZE * GRID_SIZE);

  constructor(private readonly surface: Surface) {}

  /** Returns whether any part of the entry's item shows between those added before it. */
  addEntry(entry: SceneEntry): boolean {
    const { item } = entry;
    // A frame shows around the edge of a pile, where cells count as covered.
    if (item.type === 'frame') {
      return true;
    }
    const cells = getCellRange(this.surface, toSurfaceBounds(entry, this.surface), HAIRLINE_WIDTH);
    if (!cells || !this.hasUncoveredCell(cells)) {
      return false;
    }
    if (item.type === 'note' && isOpaqueColor(getNoteColor(item))) {
      this.coverCells(cells, item);
    }
    return true;
  }

  private hasUncoveredCell(cells: Bounds): boolean {
    for (let row = cells.minY; row <= cells.maxY; row++) {
      const uncoveredIndex = this.coveredFlags.indexOf(0, row * GRID_SIZE + cells.minX);
      if (uncoveredIndex === -1) {
        return false;
      }
      if (uncoveredIndex <= row * GRID_SIZE + cells.maxX) {
        return true;
      }
    }
    return false;
  }

  private coverCells(cells: Bounds, note: NoteItem): void {
    const { origin, zoom, width, height } = this.surface;
    const cellWidth = width / GRID_SIZE / zoom;
    const cellHeight = height / GRID_SIZE / zoom;
    // Within this distance of an edge, a cell may be partly inside, or on a corner or the shadow.
    const edgeWidth = Math.max(cellWidth, cellHeight) + NOTE_CORNER_RADIUS * getNoteScale(note);
    const cosine = Math.cos(note.rotation);
    const sine = Math.sin(note.rotation);
    for (let row = cells.minY; row <= cells.maxY; row++) {
      const y = origin.y + (row + 0.5) * cellHeight - (note.y + note.h / 2);
      for (let column = cells.minX; column <= cells.maxX; column++) {
        const cellIndex = row * GRID_SIZE + column;
        if (this.coveredFlags[cellIndex]) {
          continue;
        }
        const x = origin.x + (column + 0.5) * cellWidth - (note.x + note.w / 2);
        const distanceOutside = Math.max(
          Math.abs(x * cosine + y * sine) - note.w / 2,
          Math.abs(y * cosine - x * sine) - note.h / 2,
        );
        if (distanceOutside <= edgeWidth) {
          const layerCount = (this.layerCounts[cellIndex] ?? 0) + 1;
          this.layerCounts[cellIndex] = layerCount;
          this.coveredFlags[cellIndex] = Number(
            distanceOutside < -edgeWidth || layerCount === MAX_LAYER_COUNT,
          );
        }
      }
    }
  }
}
