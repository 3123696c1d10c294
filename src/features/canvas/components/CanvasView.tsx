import { memo, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { useCanvasGesture } from '../hooks/useCanvasGesture';
import { useDrawOptions } from '../hooks/useDrawOptions';
import type { CanvasController } from '../types';
import { TileLayer } from './TileLayer';

interface CanvasViewProps {
  canvas: CanvasController;
}

const TouchSurface = memo(({ canvas }: CanvasViewProps): ReactElement => {
  const { t } = useTranslation('canvas');
  const styles = useStyles();
  const gesture = useCanvasGesture(canvas.internals.touchChannel);
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="canvas"
        accessible
        role="img"
        aria-label={t('board')}
        accessibilityHint={t('boardHint')}
        collapsable={false}
        style={styles.touchSurface}
      >
        <TileLayer canvas={canvas} />
      </View>
    </GestureDetector>
  );
});

/** The board. `children` lie above it, and a touch that none of them takes reaches the board. */
export function CanvasView({ canvas, children }: PropsWithChildren<CanvasViewProps>): ReactElement {
  const styles = useStyles();
  const { camera, renderer } = canvas.internals;
  const drawOptions = useDrawOptions(canvas.scene, canvas);
  const isMotionReduced = useReducedMotion();

  useEffect(() => camera.setMotionReduced(isMotionReduced), [camera, isMotionReduced]);

  useEffect(() => {
    renderer.setDrawOptions(drawOptions);
    return () => renderer.setDrawOptions(null);
  }, [renderer, drawOptions]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      camera.setSize({ width, height });
    }
  }

  return (
    <View onLayout={handleLayout} style={styles.canvas}>
      <TouchSurface canvas={canvas} />
      <View style={styles.overlays}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvasBackground },
  touchSurface: { flex: 1 },
  overlays: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
}));
