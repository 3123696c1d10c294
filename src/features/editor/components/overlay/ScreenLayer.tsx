import { toWorldPoint } from '@inkhall/core/geometry/camera';
import type { Box } from '@inkhall/core/geometry/types';
import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { WorldLayer } from '../../../canvas/components/WorldLayer';
import type { CanvasController } from '../../../canvas/types';
import type { Viewport } from '../../selection/selectionGeometry';
import { ORIGIN } from '../../transforms/boxTransforms';

interface ScreenLayerProps extends PropsWithChildren {
  canvas: CanvasController;
  viewport: Viewport;
}

/** Lays its children out in the screen points of `viewport`, and moves them with the camera from there. */
export function ScreenLayer({ canvas, viewport, children }: ScreenLayerProps): ReactElement {
  const { camera, size } = viewport;
  return (
    <WorldLayer canvas={canvas} origin={toWorldPoint(ORIGIN, camera, size)} zoom={camera.zoom}>
      {children}
    </WorldLayer>
  );
}

interface BoxViewProps extends PropsWithChildren {
  /** In screen points. */
  box: Box;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A child of ScreenLayer. It takes no touches, since the tools hit-test the geometry. */
export function BoxView({ box, style, ...viewProps }: BoxViewProps): ReactElement {
  const styles = useStyles();
  const { x: left, y: top, w: width, h: height } = box;
  const transform = [{ rotate: `${box.rotation}rad` }];
  return (
    <View {...viewProps} style={[styles.box, { left, top, width, height, transform }, style]} />
  );
}

export function Outline({ box }: { box: Box }): ReactElement {
  const styles = useStyles();
  return <BoxView testID="outline" box={box} style={styles.outline} />;
}

const useStyles = makeStyles(({ colors }) => ({
  box: { position: 'absolute', pointerEvents: 'none' },
  outline: { borderWidth: 2, borderColor: colors.primary, borderRadius: 4 },
}));
