import { getSurfaceBounds } from '@inkhall/core/drawing/surfaces';
import type { DrawCommand, Surface } from '@inkhall/core/drawing/types';
import { getBoundsCenter, hasBoundsOverlap } from '@inkhall/core/geometry/bounds';
import { getDistance } from '@inkhall/core/geometry/points';
import type { Bounds, Point } from '@inkhall/core/geometry/types';
import { minBy } from 'es-toolkit';
import type { RenderArea } from '../camera/renderArea';

// In points. Tiles overlap, because abutting bitmaps show seams while they are scaled.
const TILE_INTERVAL = 256;
export const TILE_SIZE = TILE_INTERVAL + 1;

export interface Tile {
  key: string;
  /** In points from the level's origin. */
  left: number;
  top: number;
  surface: Surface;
  worldBounds: Bounds;
  /** Null until the tile has been built. */
  commands: DrawCommand[] | null;
  isStale: boolean;
}

/** The built tiles of a level at one moment, as React renders them. */
export interface TileLevelSnapshot {
  id: number;
  origin: Point;
  zoom: number;
  tiles: (Pick<Tile, 'key' | 'left' | 'top'> & { commands: DrawCommand[] })[];
}

/** Returns where the fewest tiles that cover `minimum` to `maximum` start when they are centred on it. */
function getCenteredOrigin(minimum: number, maximum: number, interval: number): number {
  return (minimum + maximum - Math.ceil((maximum - minimum) / interval) * interval) / 2;
}

/** The tile grid of one zoom. Its origin is near the camera, because native coordinates are float32. */
export class TileLevel {
  readonly zoom: number;
  private readonly origin: Point;
  private readonly worldInterval: number;
  private readonly tilesByKey = new Map<string, Tile>();
  private requiredTiles: Tile[] = [];
  private center: Point;

  constructor(
    private readonly id: number,
    { bounds, zoom }: RenderArea,
  ) {
    this.zoom = zoom;
    this.worldInterval = TILE_INTERVAL / zoom;
    this.center = getBoundsCenter(bounds);
    this.origin = {
      x: getCenteredOrigin(bounds.minX, bounds.maxX, this.worldInterval),
      y: getCenteredOrigin(bounds.minY, bounds.maxY, this.worldInterval),
    };
  }

  /** Returns the distance in points from the origin to the middle of `bounds`. */
  getDistanceFromOrigin(bounds: Bounds): number {
    return getDistance(this.origin, getBoundsCenter(bounds)) * this.zoom;
  }

  /** Requires exactly the tiles that overlap `bounds`. */
  coverBounds(bounds: Bounds): void {
    const getColumn = (x: number): number => Math.floor((x - this.origin.x) / this.worldInterval);
    const getRow = (y: number): number => Math.floor((y - this.origin.y) / this.worldInterval);
    this.center = getBoundsCenter(bounds);
    this.requiredTiles = [];
    for (let row = getRow(bounds.minY); row <= getRow(bounds.maxY); row++) {
      for (let column = getColumn(bounds.minX); column <= getColumn(bounds.maxX); column++) {
        this.requiredTiles.push(this.getTile(column, row));
      }
    }
  }

  /** Returns the unbuilt tile nearest to the middle of the screen. */
  findMissingTile(): Tile | undefined {
    return minBy(
      this.requiredTiles.filter(tile => tile.commands === null),
      tile => getDistance(getBoundsCenter(tile.worldBounds), this.center),
    );
  }

  getStaleTiles(): Tile[] {
    return Array.from(this.tilesByKey.values()).filter(tile => tile.isStale && tile.commands);
  }

  invalidateBounds(changedBounds: readonly Bounds[]): void {
    for (const tile of this.tilesByKey.values()) {
      tile.isStale ||= changedBounds.some(bounds => hasBoundsOverlap(bounds, tile.worldBounds));
    }
  }

  hasUnusedTiles(): boolean {
    return this.tilesByKey.size > this.requiredTiles.length;
  }

  removeUnusedTiles(): void {
    this.tilesByKey.clear();
    this.requiredTiles.forEach(tile => this.tilesByKey.set(tile.key, tile));
  }

  createSnapshot(): TileLevelSnapshot {
    const tiles = Array.from(this.tilesByKey.values()).flatMap(({ key, left, top, commands }) =>
      commands ? [{ key, left, top, commands }] : [],
    );
    return { id: this.id, origin: this.origin, zoom: this.zoom, tiles };
  }

  private getTile(column: number, row: number): Tile {
    const key = `${column},${row}`;
    const tile = this.tilesByKey.get(key) ?? this.createTile(key, column, row);
    this.tilesByKey.set(key, tile);
    return tile;
  }

  private createTile(key: string, column: number, row: number): Tile {
    const origin = {
      x: this.origin.x + column * this.worldInterval,
      y: this.origin.y + row * this.worldInterval,
    };
    const surface = { origin, zoom: this.zoom, width: TILE_SIZE, height: TILE_SIZE };
    return {
      key,
      left: column * TILE_INTERVAL,
      top: row * TILE_INTERVAL,
      surface,
      worldBounds: getSurfaceBounds(surface),
      commands: null,
      isStale: false,
    };
  }
}
