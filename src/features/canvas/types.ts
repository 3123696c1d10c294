import type { Bounds, Camera, Insets, Point, Size } from '@inkhall/core/geometry/types';
import type { DocumentItem } from '@inkhall/core/protocol/boardItems';
import type { Scene } from '@inkhall/core/scene/Scene';
import type { SharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand';
import type { Subscribable } from '../../shared/utils/emitter';
import type { CameraController } from './camera/CameraController';
import type { SceneRenderer } from './tiles/SceneRenderer';
import type { TouchChannel } from './worklets/touchHandlers';

export interface CanvasPointer {
  /** In points from the top-left corner of the canvas. */
  screenPoint: Point;
  worldPoint: Point;
  /** From 0 to 1 for a stylus; 0.5 otherwise. */
  pressure: number;
  isStylus: boolean;
  timestampMs: number;
}

/** Receives one pointer at a time on the JavaScript thread. A second finger cancels it and moves the camera. */
export interface PointerHandler {
  onPointerDown(pointer: CanvasPointer): void;
  onPointerMove(pointer: CanvasPointer): void;
  onPointerUp(pointer: CanvasPointer): void;
  onPointerCancel(): void;
}

export interface FitOptions {
  insets?: Partial<Insets>;
  maxZoom?: number;
  /** 0 moves the camera without animation. */
  durationMs?: number;
}

/** Supplies the local image files that tiles draw for document items. */
export interface DocumentImageSource {
  /** Returns the best file on disk for `pixelWidth`, or null, and downloads a better one in the background. */
  getImageUri(item: DocumentItem, pixelWidth: number): string | null;
}

export interface CameraChange {
  camera: Camera;
  /** Marks the user's pan, pinch and zoom commands. */
  isManual: boolean;
}

export interface CanvasState {
  size: Size;
  /** True once the items are loaded and the camera has its opening position. */
  isReady: boolean;
  /** The camera when it last came to rest. */
  settledCamera: Camera;
  isCameraMoving: boolean;
  /** The project has items, and `settledCamera` shows none of them. */
  isContentOffscreen: boolean;
  hiddenItemIds: ReadonlySet<string>;
  editedItemId: string | null;
}

/** The camera, input and scene of one open project. */
export interface CanvasController {
  /** Mirrors the session's items. */
  scene: Scene;
  /** Emits the ids of changed and removed items, after `scene` holds the change. */
  sceneChanges: Subscribable<string[]>;
  state: StoreApi<CanvasState>;
  /** For animated styles. Other code calls `getCamera`. */
  cameraValue: SharedValue<Camera>;
  getCamera(): Camera;
  /** Emits for every frame that moves the camera. */
  cameraChanges: Subscribable<CameraChange>;
  getVisibleBounds(): Bounds;
  toWorldPoint(screenPoint: Point): Point;
  toScreenPoint(worldPoint: Point): Point;
  /** Does not clamp the zoom, since following a larger screen may need less than MIN_ZOOM. */
  moveCamera(camera: Camera, durationMs: number): void;
  fitBounds(bounds: Bounds, options?: FitOptions): void;
  /** The user's Fit command. */
  fitContent(): void;
  /** The user's 100% command. */
  resetZoom(): void;
  /** Sets the edges that controls cover, which `fitContent` and the first fit leave clear. */
  setControlInsets(insets: Partial<Insets>): void;
  /** Routes pointers to `handler` until the returned function is called. With no handler, one finger pans and a double tap fits. */
  pushPointerHandler(handler: PointerHandler): () => void;
  /** Makes the pointer that is down pan the camera from where it went down, with momentum. Its handler gets no further event. */
  startPointerPan(): void;
  /** While on, only a stylus reaches the handler, and a finger pans. */
  setStylusOnly(isStylusOnly: boolean): void;
  /** Emits the world position of the first pointer, whichever handler receives it. */
  pointerPositions: Subscribable<Point>;
  /** Leaves these items out of the tiles while an overlay draws them. */
  setHiddenItemIds(itemIds: ReadonlySet<string>): void;
  /** Draws this item without its text or title while a text input shows it. */
  setEditedItemId(itemId: string | null): void;
  /** Calls `callback` in the React commit in which the tiles show every change so far, so an overlay can end without flicker. */
  runAfterTileUpdate(callback: () => void): void;
  setDocumentImageSource(source: DocumentImageSource): void;
  /** Rebuilds the tiles under these items, for example after an image download. */
  redrawItems(itemIds: string[]): void;
  dispose(): void;
  /** For this feature's own components. */
  internals: { camera: CameraController; renderer: SceneRenderer; touchChannel: TouchChannel };
}
