import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePreference } from '../../../shared/preferences/usePreference';
import { LiveStroke } from '../../canvas/components/LiveStroke';
import type { PresenceProps } from '../createPresenceController';
import { SHOW_CURSORS_PREFERENCE } from '../cursorPreference';
import { useCursorPeers } from '../hooks/useCursorPeers';
import { usePresenceToasts } from '../hooks/usePresenceToasts';
import { FollowerEdge } from './FollowerEdge';
import { LaserTrail } from './LaserTrail';
import { RemoteCursor } from './RemoteCursor';

/** Draws other people's activity above the tiles. Each layer has its own subscription and renders alone. */
export function PresenceOverlay({ presence }: PresenceProps): ReactElement {
  const [isShowingCursors] = usePreference(SHOW_CURSORS_PREFERENCE);
  const followedPeer = useStore(presence.following.state, state => state.followedPeer);
  usePresenceToasts(presence);

  return (
    <View style={styles.overlay}>
      <View aria-hidden style={styles.overlay}>
        <StrokeLayer presence={presence} />
        <LaserLayer presence={presence} />
        {isShowingCursors && <CursorLayer presence={presence} />}
      </View>
      {followedPeer && <FollowerEdge color={followedPeer.cursorColor} />}
    </View>
  );
}

function StrokeLayer({ presence }: PresenceProps): ReactElement[] {
  const strokes = useStore(presence.remoteStrokes.records.state);
  return Array.from(strokes, ([itemId, { points, color, width, opacity }]) => (
    <View key={itemId} testID="stroke-preview" style={styles.overlay}>
      <LiveStroke
        canvas={presence.canvas}
        points={points}
        color={color}
        width={width}
        opacity={opacity ?? undefined}
      />
    </View>
  ));
}

function LaserLayer({ presence }: PresenceProps): ReactElement[] {
  const trails = useStore(presence.laserTrails.records.state);
  return Array.from(trails, ([trailId, points]) => (
    <LaserTrail key={trailId} canvas={presence.canvas} points={points} />
  ));
}

function CursorLayer({ presence }: PresenceProps): ReactElement[] {
  return useCursorPeers(presence).map(peer => (
    <RemoteCursor key={peer.connectionId} presence={presence} peer={peer} />
  ));
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
