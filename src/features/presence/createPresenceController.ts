import { throttle } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import { createEmitter } from '../../shared/utils/emitter';
import { Following } from './following/Following';
import { PresencePublisher } from './peers/PresencePublisher';
import { Roster } from './peers/Roster';
import { FrameNavigator } from './presentation/FrameNavigator';
import { LaserPointer } from './presentation/LaserPointer';
import { Presentation, selectIsPresenting } from './presentation/Presentation';
import { LaserTrails } from './previews/LaserTrails';
import { PreviewSender } from './previews/PreviewSender';
import { RemoteStrokes } from './previews/RemoteStrokes';
import type { PresenceContext, PresenceDependencies, PresenceMode } from './types';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** The live collaboration of one open project. */
export interface PresenceController extends PresenceContext {
  mode: StoreApi<PresenceMode>;
  following: Following;
  presentation: Presentation;
  frameNavigator: FrameNavigator;
  laserPointer: LaserPointer;
  laserTrails: LaserTrails;
  remoteStrokes: RemoteStrokes;
  /** Ignores the second tap of a double tap, because Present and Stop replace each other under the finger. */
  runTopBarAction(action: () => void): void;
  dispose(): void;
}

export interface PresenceProps {
  presence: PresenceController;
}

/** Keeps `mode` current, and switches the editor, the frame navigation and the laser with it. */
function trackMode(presence: PresenceController): () => void {
  const { editor, following, frameNavigator, laserPointer, mode, presentation } = presence;
  let stopNavigation: (() => void) | null = null;

  function updateMode(): void {
    if (selectIsPresenting(presentation.state.getState())) {
      mode.setState('presenting');
    } else {
      mode.setState(following.state.getState().followedPeer ? 'following' : 'idle');
    }
  }

  function stopPresenterTools(): void {
    stopNavigation?.();
    laserPointer.setActive(false);
  }

  const cleanups = [
    stopPresenterTools,
    presentation.state.subscribe(updateMode),
    following.state.subscribe(updateMode),
    mode.subscribe(currentMode => {
      stopPresenterTools();
      editor.setSuspended(currentMode !== 'idle');
      stopNavigation = currentMode === 'presenting' ? frameNavigator.startNavigation() : null;
    }),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
}

/** Must be called before the session's socket has joined its room. */
export function createPresenceController(dependencies: PresenceDependencies): PresenceController {
  const { canvas, editor, session } = dependencies;
  const roster = new Roster(session);
  const context: PresenceContext = { ...dependencies, roster, notices: createEmitter() };
  const publisher = new PresencePublisher(context);
  const previewSender = new PreviewSender(context);
  const remoteStrokes = new RemoteStrokes(context);
  const laserTrails = new LaserTrails(session);
  const presentation = new Presentation(context);
  const following = new Following(context);
  const parts = [
    following,
    presentation,
    laserTrails,
    remoteStrokes,
    previewSender,
    publisher,
    roster,
  ];

  const presence: PresenceController = {
    ...context,
    mode: createStore<PresenceMode>(() => 'idle'),
    following,
    presentation,
    frameNavigator: new FrameNavigator(context),
    laserPointer: new LaserPointer(canvas, laserTrails, previewSender),
    laserTrails,
    remoteStrokes,
    runTopBarAction: throttle(action => action(), DOUBLE_TAP_INTERVAL_MS, { edges: ['leading'] }),
    dispose() {
      stopModeTracking();
      stopPenPreviews();
      parts.forEach(part => part.dispose());
    },
  };
  const stopModeTracking = trackMode(presence);
  const stopPenPreviews = editor.penProgress.subscribe(({ type, stroke }) => {
    if (type === 'cancel') {
      previewSender.cancelStroke(stroke.itemId);
    } else {
      previewSender.extendStroke(stroke);
    }
  });
  return presence;
}
