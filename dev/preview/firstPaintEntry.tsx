// A page with the app's canvas alone, which times the first paint of items that are already in memory.
import type { CanvasItem } from '@inkhall/core/protocol/items';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore } from 'zustand';
import { CanvasView } from '../../src/features/canvas/components/CanvasView';
import { createCanvasController } from '../../src/features/canvas/createCanvasController';
import type { ItemChange, ProjectSessionState } from '../../src/features/sync/types';
import { createI18n } from '../../src/i18n/createI18n';
import { createLogger } from '../../src/shared/logging/logger';
import { createEmitter } from '../../src/shared/utils/emitter';

declare global {
  interface Window {
    /** Resolves with the milliseconds until every tile is on screen. */
    paintItems(items: CanvasItem[]): Promise<number>;
  }
}

/** One frame for React to commit, one to draw, and one that starts after the compositor's commit. */
const PAINT_FRAME_COUNT = 3;

const session = {
  state: createStore<Pick<ProjectSessionState, 'loadStatus'>>(() => ({ loadStatus: 'loading' })),
  localState: { getValue: () => undefined, setValue: () => undefined },
  getItems: () => [],
  itemChanges: createEmitter<ItemChange>(),
};
const canvas = createCanvasController({ session });

window.paintItems = async items => {
  const startMs = performance.now();
  session.itemChanges.emit({ changedItems: items, removedItemIds: [], origin: 'load' });
  session.state.setState({ loadStatus: 'ready' });
  await new Promise<void>(resolve => {
    canvas.internals.renderer.tiles.store.subscribe(({ isComplete }) => isComplete && resolve());
  });
  for (let frameIndex = 0; frameIndex < PAINT_FRAME_COUNT; frameIndex++) {
    await new Promise(requestAnimationFrame);
  }
  return performance.now() - startMs;
};

createRoot(document.getElementById('root') ?? document.body).render(
  <GestureHandlerRootView>
    <I18nextProvider i18n={createI18n('en', createLogger())}>
      <CanvasView canvas={canvas} />
    </I18nextProvider>
  </GestureHandlerRootView>,
);
