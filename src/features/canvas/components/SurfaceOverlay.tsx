import type { DrawCommand, Surface } from '@inkhall/core/drawing/types';
import type { Point } from '@inkhall/core/geometry/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CanvasController } from '../types';
import { DrawingView } from './DrawingView';
import { WorldLayer } from './WorldLayer';

interface SurfaceOverlayProps {
  canvas: CanvasController;
  surface: Surface;
  commands: DrawCommand[];
  /** In world units. */
  offset?: Point;
}

/** Shows a drawing at its world position above the tiles. It takes no touches. */
export function SurfaceOverlay({
  canvas,
  surface,
  commands,
  offset,
}: SurfaceOverlayProps): ReactElement {
  const { origin, zoom, width, height } = surface;
  const movedOrigin = offset ? { x: origin.x + offset.x, y: origin.y + offset.y } : origin;
  return (
    <WorldLayer canvas={canvas} origin={movedOrigin} zoom={zoom}>
      <View aria-hidden style={[styles.surface, { width, height }]}>
        <DrawingView testID="canvas-overlay" commands={commands} width={width} height={height} />
      </View>
    </WorldLayer>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', pointerEvents: 'none' },
});
