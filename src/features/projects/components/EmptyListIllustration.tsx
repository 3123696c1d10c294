import { CURSOR_COLORS, INK_COLORS, NOTE_COLORS } from '@inkhall/core/design/palettes';
import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../shared/theme/ThemeProvider';

const BULB_PATH =
  'M98 91c0-10-13-14-13-28a21.5 21.5 0 0 1 43 0c0 14-13 18-13 28zM99.5 98h14M102.5 104.5h8' +
  'M106.5 25v7M70 39l6 5M143 37l-6 6';
const FILAMENT_PATH = 'M104.5 90q0-13-5.5-23q7.5 7 15 0q-5.5 10-5.5 23';
const STAR_PATH = 'M192 3l2.5 8.5 8.5 2.5-7 5 .5 9-7.5-5-8.5 3 2.5-8.5-5-7 9-.5z';
const CURSOR_PATH = 'M140 103l30 15-13.5 4.5-6.5 13z';

export function EmptyListIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={212} height={146} viewBox="0 0 212 146">
      <Rect
        x={10}
        y={35}
        width={88}
        height={88}
        rx={3}
        fill="none"
        stroke={colors.controlOutline}
        strokeWidth={1.5}
        strokeDasharray="5 5"
        transform="rotate(-10 54 79)"
      />
      <Rect
        x={114}
        y={37}
        width={88}
        height={88}
        rx={3}
        fill={NOTE_COLORS.blue}
        transform="rotate(10 158 81)"
      />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <G transform="rotate(-3 106 73)">
          <Rect x={54} y={23} width={105} height={105} rx={3} fill={colors.floatingShadow} />
          <Rect x={54} y={21} width={105} height={105} rx={3} fill={NOTE_COLORS.yellow} />
          <G stroke={INK_COLORS.black} transform="translate(19 21) scale(0.82)">
            <Path d={BULB_PATH} strokeWidth={3.6} />
            <Path d={FILAMENT_PATH} strokeWidth={3} />
          </G>
        </G>
        <Path d={STAR_PATH} stroke={INK_COLORS.orange} strokeWidth={2} />
        <Path
          d={CURSOR_PATH}
          fill={CURSOR_COLORS.purple}
          stroke={colors.onSolid}
          strokeWidth={2.5}
        />
      </G>
    </Svg>
  );
}
