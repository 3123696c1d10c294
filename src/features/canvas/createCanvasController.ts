import { MAX_ZOOM } from '@inkhall/core/geometry/camera';
import type { Insets } from '@inkhall/core/geometry/types';
import { Scene } from '@inkhall/core/scene/Scene';
import { createStore, type StoreApi } from 'zustand';
import { createEmitter } from '../../shared/utils/emitter';
import type { ItemChange, ProjectSession, ProjectSessionState } from '../sync/types';
import { CAMERA_ANIMATION_MS, CameraController } from './camera/CameraController';
import { loadCamera, saveCamera } from './camera/cameraPersistence';
import { getContentCamera, HOME_CAMERA } from './camera/contentFit';
import { PointerRouter } from './input/PointerRouter';
import { SceneRenderer } from './tiles/SceneRenderer';
import type { CanvasController, CanvasState } from './types';

const INITIAL_STATE: CanvasState = {
  size: { width: 0, height: 0 },
  isReady: false,
  settledCamera: HOME_CAMERA,
  isCameraMoving: false,
  isContentOffscreen: false,
  hiddenItemIds: new Set(),
  editedItemId: null,
};

/** The usual height of the toolbar and the row above it, until the controls report their own. */
const DEFAULT_CONTROL_INSETS = { bottom: 130 };

interface CanvasDependencies {
  session: Pick<ProjectSession, 'localState' | 'getItems' | 'itemChanges'> & {
    state: Pick<StoreApi<Pick<ProjectSessionState, 'loadStatus'>>, 'getState' | 'subscribe'>;
  };
}

export function createCanvasController({ session }: CanvasDependencies): CanvasController {
  const scene = new Scene(Array.from(session.getItems()));
  const sceneChanges = createEmitter<string[]>();
  const state = createStore(() => INITIAL_STATE);
  const camera = new CameraController(state);
  const pointers = new PointerRouter(camera, fitContent);
  const renderer = new SceneRenderer(scene, state);
  let controlInsets: Partial<Insets> = DEFAULT_CONTROL_INSETS;

  function fitContent(): void {
    const contentCamera = getContentCamera(scene, camera.getSize(), controlInsets, MAX_ZOOM);
    camera.moveCamera(contentCamera, CAMERA_ANIMATION_MS, true);
  }

  function updateContentVisibility(): void {
    const { isReady, isCameraMoving, isContentOffscreen: wasContentOffscreen } = state.getState();
    if (isReady && !isCameraMoving) {
      const isContentOffscreen =
        scene.getItemCount() > 0 && !scene.hasItemsInBounds(camera.getVisibleBounds());
      if (isContentOffscreen !== wasContentOffscreen) {
        state.setState({ isContentOffscreen });
      }
    }
  }

  function openWhenLoaded(): void {
    const { isReady, size } = state.getState();
    if (!isReady && size.height > 0 && session.state.getState().loadStatus === 'ready') {
      const storedCamera = loadCamera(session.localState);
      camera.moveCamera(storedCamera ?? getContentCamera(scene, size, controlInsets, 1), 0);
      camera.settleCamera();
      state.setState({ isReady: true });
    }
  }

  function showCamera(): void {
    if (state.getState().isReady) {
      renderer.showCamera(camera.getCamera());
      updateContentVisibility();
    }
  }

  function handleStateChange(currentState: CanvasState, previousState: CanvasState): void {
    if (currentState.size !== previousState.size) {
      openWhenLoaded();
    }
    if (currentState.isReady && currentState.settledCamera !== previousState.settledCamera) {
      saveCamera(session.localState, currentState.settledCamera);
    }
    showCamera();
  }

  function handleItemChange({ changedItems, removedItemIds }: ItemChange): void {
    const changedEntries = scene.applyChanges(changedItems, removedItemIds);
    if (state.getState().isReady) {
      renderer.redrawEntries(changedEntries);
      updateContentVisibility();
    }
    sceneChanges.emit([...changedItems.map(item => item.id), ...removedItemIds]);
  }

  const subscriptions = [
    session.itemChanges.subscribe(handleItemChange),
    session.state.subscribe(openWhenLoaded),
    state.subscribe(handleStateChange),
    camera.changes.subscribe(showCamera),
  ];

  return {
    scene,
    sceneChanges,
    state,
    cameraValue: camera.channel.cameraValue,
    cameraChanges: camera.changes,
    pointerPositions: pointers.pointerPositions,
    internals: { camera, renderer, touchChannel: pointers.channel },
    getCamera: () => camera.getCamera(),
    getVisibleBounds: () => camera.getVisibleBounds(),
    toWorldPoint: screenPoint => camera.toWorldPoint(screenPoint),
    toScreenPoint: worldPoint => camera.toScreenPoint(worldPoint),
    moveCamera: (targetCamera, durationMs) => camera.moveCamera(targetCamera, durationMs),
    fitBounds: (bounds, options) => camera.fitBounds(bounds, options),
    fitContent,
    resetZoom: () =>
      camera.moveCamera({ ...camera.getCamera(), zoom: 1 }, CAMERA_ANIMATION_MS, true),
    setControlInsets: insets => {
      controlInsets = insets;
    },
    pushPointerHandler: handler => pointers.pushHandler(handler),
    startPointerPan: () => pointers.startPointerPan(),
    setStylusOnly: isStylusOnly => pointers.setStylusOnly(isStylusOnly),
    setHiddenItemIds: itemIds => renderer.setHiddenItemIds(itemIds),
    setEditedItemId: itemId => renderer.setEditedItemId(itemId),
    runAfterTileUpdate: callback => renderer.tiles.runAfterUpdate(callback),
    setDocumentImageSource: source => renderer.setImageSource(source),
    redrawItems: itemIds => renderer.redrawItems(itemIds),
    dispose: () => {
      camera.dispose();
      renderer.setDrawOptions(null);
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
