import { THEME_COLORS, type ThemeColors } from '../design/themeColors';
import type { Bounds } from '../geometry/types';
import type { Path } from './Path';
import type { DrawCommand, DrawOptions, Paint, PathCommand, Surface } from './types';

const GRID_CELL_COUNT = 64;

interface Batch {
  commandIndex: number;
  command: PathCommand;
}

/**
 * Collects the commands of one surface in paint order. Each command becomes a native view, so a path
 * joins the earliest command of the same paint that is not below anything that the path overlaps.
 */
export class Drawing {
  readonly commands: DrawCommand[] = [];
  readonly colors: ThemeColors;
  private readonly batchesByPaint = new Map<string, Batch[]>();
  /** For each cell of a grid over the surface, the index of the topmost command that touches it. */
  private readonly topCommandIndexes = new Int32Array(GRID_CELL_COUNT * GRID_CELL_COUNT);

  constructor(
    readonly surface: Surface,
    readonly options: DrawOptions,
  ) {
    this.colors = THEME_COLORS[options.colorScheme];
  }

  addPath(path: Path, paint: Paint): void {
    const cells = this.getCellRange(path, (paint.strokeWidth ?? 0) / 2);
    if (!cells) {
      return;
    }
    // Where translucent paths cross they darken, which one merged path would not do.
    const canMerge = paint.opacity === undefined && paint.dashPattern === undefined;
    const batches = canMerge ? this.getBatches(paint) : [];
    let batch = findEarliestBatch(batches, this.getTopCommandIndex(cells));
    if (!batch) {
      batch = { commandIndex: this.commands.length, command: { kind: 'path', data: '', paint } };
      batches.push(batch);
      this.commands.push(batch.command);
    }
    batch.command.data += path.data;
    this.markCells(cells, batch.commandIndex);
  }

  /** Adds a command that is never merged. `bounds` are in surface coordinates. */
  addCommand(command: DrawCommand, bounds: Bounds): void {
    const cells = this.getCellRange(bounds, 0);
    if (cells) {
      this.markCells(cells, this.commands.length);
      this.commands.push(command);
    }
  }

  private getBatches({ color, strokeWidth = 0 }: Paint): Batch[] {
    const paintKey = `${color} ${strokeWidth}`;
    let batches = this.batchesByPaint.get(paintKey);
    if (!batches) {
      batches = [];
      this.batchesByPaint.set(paintKey, batches);
    }
    return batches;
  }

  /** Returns inclusive column and row ranges, or null when `bounds` are outside the surface. */
  private getCellRange(bounds: Bounds, margin: number): Bounds | null {
    const cellWidth = this.surface.width / GRID_CELL_COUNT;
    const cellHeight = this.surface.height / GRID_CELL_COUNT;
    const minX = Math.max(Math.floor((bounds.minX - margin) / cellWidth), 0);
    const minY = Math.max(Math.floor((bounds.minY - margin) / cellHeight), 0);
    const maxX = Math.min(Math.floor((bounds.maxX + margin) / cellWidth), GRID_CELL_COUNT - 1);
    const maxY = Math.min(Math.floor((bounds.maxY + margin) / cellHeight), GRID_CELL_COUNT - 1);
    return minX <= maxX && minY <= maxY ? { minX, minY, maxX, maxY } : null;
  }

  private getTopCommandIndex(cells: Bounds): number {
    let topIndex = 0;
    for (let row = cells.minY; row <= cells.maxY; row++) {
      for (let column = cells.minX; column <= cells.maxX; column++) {
        topIndex = Math.max(topIndex, this.topCommandIndexes[row * GRID_CELL_COUNT + column] ?? 0);
      }
    }
    return topIndex;
  }

  private markCells(cells: Bounds, commandIndex: number): void {
    for (let row = cells.minY; row <= cells.maxY; row++) {
      const rowStart = row * GRID_CELL_COUNT;
      this.topCommandIndexes.fill(commandIndex, rowStart + cells.minX, rowStart + cells.maxX + 1);
    }
  }
}

/** Finds by binary search the first of `batches` whose index is at least `minCommandIndex`. */
function findEarliestBatch(batches: Batch[], minCommandIndex: number): Batch | undefined {
  let lowIndex = 0;
  let highIndex = batches.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((batches[middleIndex]?.commandIndex ?? 0) < minCommandIndex) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return batches[lowIndex];
}
