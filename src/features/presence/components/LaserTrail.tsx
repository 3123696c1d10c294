import { LASER_COLOR } from '@inkhall/core/design/palettes';
import { memo, useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { WorldLayer } from '../../canvas/components/WorldLayer';
import type { CanvasController } from '../../canvas/types';
import { LASER_HALO_RADIUS, buildLaserShape } from '../previews/laserShape';
import { LASER_POINT_LIFETIME_MS, type LaserPoint } from '../previews/LaserTrails';

const GLOW_WIDTH = 6;
const GLOW_OPACITY = 0.22;
const DOT_RADIUS = 4.5;
const DOT_RING_WIDTH = 3.5;

/** With reduced motion the fade would end at once, and the laser would never be visible. */
const FADE_TIMING = {
  duration: LASER_POINT_LIFETIME_MS,
  easing: Easing.cubic,
  reduceMotion: ReduceMotion.Never,
};

interface LaserTrailProps {
  canvas: CanvasController;
  points: LaserPoint[];
}

export const LaserTrail = memo(({ canvas, points }: LaserTrailProps): ReactElement | null => {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(1);
    opacity.set(withTiming(0, FADE_TIMING));
  }, [opacity, points]);

  const shape = buildLaserShape(points, canvas.getVisibleBounds(), canvas.getCamera().zoom);
  if (!shape) {
    return null;
  }
  const { surface, pathData, head } = shape;
  const size = { width: surface.width, height: surface.height };
  return (
    <WorldLayer canvas={canvas} origin={surface.origin} zoom={surface.zoom}>
      <Animated.View testID="laser-trail" style={[size, fadeStyle]}>
        <Svg {...size}>
          <Path
            d={pathData}
            fill={LASER_COLOR}
            stroke={LASER_COLOR}
            strokeWidth={GLOW_WIDTH}
            strokeOpacity={GLOW_OPACITY}
            strokeLinejoin="round"
          />
          <Circle
            cx={head.x}
            cy={head.y}
            r={LASER_HALO_RADIUS}
            fill={LASER_COLOR}
            fillOpacity={GLOW_OPACITY}
          />
          <Circle
            cx={head.x}
            cy={head.y}
            r={DOT_RADIUS}
            fill={colors.onSolid}
            stroke={LASER_COLOR}
            strokeWidth={DOT_RING_WIDTH}
          />
        </Svg>
      </Animated.View>
    </WorldLayer>
  );
});
