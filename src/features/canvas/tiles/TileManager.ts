import type { DrawCommand, Surface } from '@inkhall/core/drawing/types';
import type { Bounds } from '@inkhall/core/geometry/types';
import { createStore } from 'zustand';
import type { RenderArea } from '../camera/renderArea';
import type { PausableTask } from './buildTile';
import { TileLevel, type Tile, type TileLevelSnapshot } from './TileLevel';

type TileBuilder = (surface: Surface) => PausableTask<DrawCommand[]>;

/** A phone rasterises each new tile on its UI thread, so the count is limited as well as the time. */
const FRAME_BUDGET = { durationMs: 6, newTileCount: 2 };
/** Until the first tiles are complete there is no movement to keep smooth. */
const FIRST_PAINT_FRAME_BUDGET = { durationMs: 28, newTileCount: Infinity };
const MAX_BACKDROP_LEVEL_COUNT = 2;
/** In points. Further from a level's origin, float32 positions are off by a visible part of a pixel. */
const MAX_ORIGIN_DISTANCE = 100_000;

/** Keeps the render area covered with up-to-date tiles, within a budget for each frame. */
export class TileManager {
  /** The levels to render, bottom first. Earlier levels stay underneath until the last is complete. */
  readonly store = createStore<{ levels: TileLevelSnapshot[]; isComplete: boolean }>(() => ({
    levels: [],
    isComplete: false,
  }));
  private buildTile: TileBuilder | null = null;
  private area: RenderArea | null = null;
  private level: TileLevel | null = null;
  private levelCount = 0;
  private backdropLevels: TileLevelSnapshot[] = [];
  private updateCallbacks: (() => void)[] = [];
  private task: PausableTask<void> | null = null;
  private frameRequestId: number | null = null;
  private frameBudget = FIRST_PAINT_FRAME_BUDGET;
  private newTileCount = 0;

  /** Replaces every tile with one from `buildTile`. Null stops all work. */
  setTileBuilder(buildTile: TileBuilder | null): void {
    this.buildTile = buildTile;
    this.level = null;
    this.task = null;
    if (this.frameRequestId !== null) {
      cancelAnimationFrame(this.frameRequestId);
      this.frameRequestId = null;
    }
    if (this.area) {
      this.setArea(this.area, false);
    }
  }

  setArea(area: RenderArea, isCameraMoving: boolean): void {
    this.area = area;
    if (!this.buildTile) {
      return;
    }
    const level = this.selectLevel(area);
    level.coverBounds(area.bounds);
    // A moving camera drops unused tiles along with the next new one, which saves a React commit.
    if (level.findMissingTile() || (!isCameraMoving && level.hasUnusedTiles())) {
      this.requestFrame();
    }
  }

  invalidateBounds(changedBounds: readonly Bounds[]): void {
    this.level?.invalidateBounds(changedBounds);
    if (this.level?.getStaleTiles().length) {
      this.requestFrame();
    }
  }

  runAfterUpdate(callback: () => void): void {
    if (this.frameRequestId === null) {
      callback();
    } else {
      this.updateCallbacks.push(callback);
    }
  }

  private selectLevel(area: RenderArea): TileLevel {
    if (
      this.level?.zoom !== area.zoom ||
      this.level.getDistanceFromOrigin(area.bounds) > MAX_ORIGIN_DISTANCE
    ) {
      this.backdropLevels = this.store.getState().levels.slice(-MAX_BACKDROP_LEVEL_COUNT);
      this.levelCount += 1;
      this.level = new TileLevel(this.levelCount, area);
      this.task = null;
    }
    return this.level;
  }

  private requestFrame(): void {
    this.frameRequestId ??= requestAnimationFrame(() => this.runFrame());
  }

  private runFrame(): void {
    this.frameRequestId = null;
    if (!this.level || !this.buildTile) {
      return;
    }
    const task = (this.task ??= this.updateLevel(this.level, this.buildTile));
    const deadlineMs = Date.now() + this.frameBudget.durationMs;
    this.newTileCount = 0;
    // An update callback may move the camera to a new level, which ends `task`.
    while (this.task === task) {
      if (task.next().done) {
        this.task = null;
      } else if (Date.now() >= deadlineMs || this.newTileCount >= this.frameBudget.newTileCount) {
        this.requestFrame();
        return;
      }
    }
  }

  private *updateLevel(level: TileLevel, buildTile: TileBuilder): PausableTask<void> {
    do {
      yield* this.addMissingTiles(level, buildTile);
      yield* this.rebuildStaleTiles(level, buildTile);
    } while (
      level.findMissingTile() ||
      level.getStaleTiles().length > 0 ||
      this.updateCallbacks.length > 0
    );
  }

  private *addMissingTiles(level: TileLevel, buildTile: TileBuilder): PausableTask<void> {
    for (let tile = level.findMissingTile(); tile; tile = level.findMissingTile()) {
      tile.isStale = false;
      tile.commands = yield* buildTile(tile.surface);
      this.newTileCount += 1;
      this.publishTiles(level);
    }
    this.frameBudget = FRAME_BUDGET;
  }

  /** Publishes the rebuilt tiles together, so that an edit never shows in only some of its tiles. */
  private *rebuildStaleTiles(level: TileLevel, buildTile: TileBuilder): PausableTask<void> {
    const callbackCount = this.updateCallbacks.length;
    const commandsByTile = new Map<Tile, DrawCommand[]>();
    for (const tile of level.getStaleTiles()) {
      tile.isStale = false;
      commandsByTile.set(tile, yield* buildTile(tile.surface));
    }
    commandsByTile.forEach((commands, tile) => {
      tile.commands = commands;
    });
    this.publishTiles(level);
    this.updateCallbacks.splice(0, callbackCount).forEach(callback => callback());
  }

  private publishTiles(level: TileLevel): void {
    const isComplete = !level.findMissingTile();
    if (isComplete) {
      this.backdropLevels = [];
    }
    level.removeUnusedTiles();
    this.store.setState({ levels: [...this.backdropLevels, level.createSnapshot()], isComplete });
  }
}
