import { getDistance } from '@inkhall/core/geometry/points';
import type { Camera, Point } from '@inkhall/core/geometry/types';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { CanvasController } from '../types';

/** In points. Further from the anchor, float32 transforms are off by a visible part of a pixel. */
const MAX_ANCHOR_DISTANCE = 500_000;

interface AnchorViewProps extends PropsWithChildren {
  cameraValue: CanvasController['cameraValue'];
  anchor: Camera;
}

function AnchorView({ cameraValue, anchor, children }: AnchorViewProps): ReactElement {
  const pixelRatio = PixelRatio.get();
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = cameraValue.get();
    // A bitmap between two pixels is blurred.
    const translateX = Math.round((anchor.x - x) * zoom * pixelRatio) / pixelRatio;
    const translateY = Math.round((anchor.y - y) * zoom * pixelRatio) / pixelRatio;
    return { transform: [{ translateX }, { translateY }, { scale: zoom / anchor.zoom }] };
  });
  return <Animated.View style={[styles.anchor, cameraStyle]}>{children}</Animated.View>;
}

interface WorldLayerProps extends PropsWithChildren {
  canvas: CanvasController;
  /** The world point at the children's (0, 0). */
  origin: Point;
  /** Points per world unit in the children's layout. */
  zoom: number;
}

/** Keeps its children on their world position while the camera moves, with no React commit. */
export function WorldLayer({ canvas, origin, zoom, children }: WorldLayerProps): ReactElement {
  // An animated style takes new props a frame late, so it only follows a fixed anchor, and a
  // plain style, which commits together with the children, goes from there to `origin`.
  const [anchor, setAnchor] = useState({ x: origin.x, y: origin.y, zoom });
  if (getDistance(anchor, origin) * zoom > MAX_ANCHOR_DISTANCE) {
    setAnchor({ x: origin.x, y: origin.y, zoom });
  }
  const transform = [
    { translateX: (origin.x - anchor.x) * anchor.zoom },
    { translateY: (origin.y - anchor.y) * anchor.zoom },
    { scale: anchor.zoom / zoom },
  ];
  return (
    <AnchorView key={`${anchor.x},${anchor.y}`} cameraValue={canvas.cameraValue} anchor={anchor}>
      <View style={[styles.origin, { transform }]}>{children}</View>
    </AnchorView>
  );
}

// A view scales about its centre, so these have no size.
const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: '50%', top: '50%', width: 0, height: 0 },
  origin: { position: 'absolute', left: 0, top: 0, width: 0, height: 0 },
});
