import type { DrawOptions } from '@inkhall/core/drawing/types';
import { isLightInDarkScheme } from '@inkhall/core/drawing/itemColors';
import { getBoundsCenter, isPointInBounds, mergeBounds } from '@inkhall/core/geometry/bounds';
import type { Bounds, Camera } from '@inkhall/core/geometry/types';
import type { DocumentItem } from '@inkhall/core/protocol/boardItems';
import { getItemBounds } from '@inkhall/core/scene/itemBounds';
import type { Scene, SceneEntry } from '@inkhall/core/scene/Scene';
import { xor } from 'es-toolkit';
import { PixelRatio } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { createEmitter } from '../../../shared/utils/emitter';
import { getRenderArea, type RenderArea } from '../camera/renderArea';
import type { CanvasState, DocumentImageSource } from '../types';
import { buildTile } from './buildTile';
import { TileManager } from './TileManager';

/** Decides what the tiles show, and which of them a change makes stale. */
export class SceneRenderer {
  readonly tiles = new TileManager();
  readonly renderArea: StoreApi<RenderArea>;
  /** Emits the world bounds in which the scene looks different. */
  readonly invalidations = createEmitter<readonly Bounds[]>();
  private imageSource: DocumentImageSource | null = null;
  private isDarkScheme = false;

  constructor(
    private readonly scene: Scene,
    private readonly state: StoreApi<CanvasState>,
  ) {
    const { settledCamera } = state.getState();
    this.renderArea = createStore(() => getRenderArea(settledCamera, state.getState(), 1));
    this.invalidations.subscribe(changedBounds => this.tiles.invalidateBounds(changedBounds));
  }

  /** Starts drawing with `options`, or stops for null. */
  setDrawOptions(options: DrawOptions | null): void {
    this.isDarkScheme = options?.colorScheme === 'dark';
    this.tiles.setTileBuilder(
      options &&
        (surface => {
          const { hiddenItemIds, editedItemId } = this.state.getState();
          return buildTile(surface, this.scene, { ...options, editedItemId }, hiddenItemIds);
        }),
    );
  }

  showCamera(camera: Camera): void {
    const state = this.state.getState();
    const area = getRenderArea(camera, state, this.renderArea.getState().zoom);
    this.renderArea.setState(area);
    this.tiles.setArea(area, state.isCameraMoving);
  }

  setImageSource(imageSource: DocumentImageSource): void {
    this.imageSource = imageSource;
    this.invalidations.emit([this.renderArea.getState().bounds]);
  }

  getImageUri(item: DocumentItem, width: number): string | null {
    return this.imageSource?.getImageUri(item, PixelRatio.getPixelSizeForLayoutSize(width)) ?? null;
  }

  setHiddenItemIds(hiddenItemIds: ReadonlySet<string>): void {
    const changedIds = xor([...this.state.getState().hiddenItemIds], [...hiddenItemIds]);
    if (changedIds.length > 0) {
      this.state.setState({ hiddenItemIds: new Set(hiddenItemIds) });
      this.redrawItems(changedIds);
    }
  }

  setEditedItemId(editedItemId: string | null): void {
    const changedIds = xor([this.state.getState().editedItemId], [editedItemId]);
    this.state.setState({ editedItemId });
    this.redrawItems(changedIds.filter(itemId => itemId !== null));
  }

  redrawItems(itemIds: string[]): void {
    const items = itemIds.flatMap(itemId => this.scene.getItem(itemId) ?? []);
    this.invalidations.emit(items.map(item => getItemBounds(item, this.scene)));
  }

  redrawEntries(changedEntries: SceneEntry[]): void {
    this.invalidations.emit(changedEntries);
    if (this.isDarkScheme) {
      this.invalidations.emit(this.findRecoloredBounds(changedEntries));
    }
  }

  /** Ink centred on a note changes colour when the note comes or goes, also where it extends beyond it. */
  private findRecoloredBounds(changedEntries: SceneEntry[]): Bounds[] {
    const lightBounds: Bounds[] = changedEntries.filter(entry => isLightInDarkScheme(entry.item));
    if (lightBounds.length === 0) {
      return [];
    }
    const area = lightBounds.reduce(mergeBounds);
    return this.scene
      .findEntriesInBounds(area)
      .filter(
        entry => entry.item.type !== 'frame' && isPointInBounds(getBoundsCenter(entry), area),
      );
  }
}
