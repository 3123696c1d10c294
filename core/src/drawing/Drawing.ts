import { THEME_COLORS, type ThemeColors } from '../design/themeColors';
import type { Bounds } from '../geometry/types';
import type { Path } from './Path';
import { getCellRange, GRID_SIZE } from './surfaceGrid';
import type { DrawCommand, DrawOptions, Paint, PathCommand, Surface } from './types';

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
  private readonly topCommandIndexes = new Int32Array(GRID_SIZE * GRID_SIZE);

  constructor(
    readonly surface: Surface,
    readonly options: DrawOptions,
  ) {
    this.colors = THEME_COLORS[options.colorScheme];
  }

  addPath(path: Path, paint: Paint): void {
    const cells = getCellRange(this.surface, path, (paint.strokeWidth ?? 0) / 2);
    if (!cells || !path.isDrawable()) {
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
    const cells = getCellRange(this.surface, bounds, 0);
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

  private getTopCommandIndex(cells: Bounds): number {
    let topIndex = 0;
    for (let row = cells.minY; row <= cells.maxY; row++) {
      for (let column = cells.minX; column <= cells.maxX; column++) {
        topIndex = Math.max(topIndex, this.topCommandIndexes[row * GRID_SIZE + column] ?? 0);
      }
    }
    return topIndex;
  }

  private markCells(cells: Bounds, commandIndex: number): void {
    for (let row = cells.minY; row <= cells.maxY; row++) {
      const rowStart = row * GRID_SIZE;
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
