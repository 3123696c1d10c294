import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../shared/theme/ThemeProvider';

const COLUMN_COUNT = 14;
const ROW_COUNT = 8;
const CELL_SIZE = 12;
const VIEW_BOX = `0 0 ${COLUMN_COUNT * CELL_SIZE} ${ROW_COUNT * CELL_SIZE}`;

/** One very short segment per cell; round caps turn each into a dot. */
const DOTS_PATH = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, cellIndex) => {
  const x = ((cellIndex % COLUMN_COUNT) + 0.5) * CELL_SIZE;
  const y = (Math.floor(cellIndex / COLUMN_COUNT) + 0.5) * CELL_SIZE;
  return `M${x} ${y}h0.1`;
}).join('');

/** A picture of an empty canvas that fills its parent. */
export function DotGrid(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
      <Path d={DOTS_PATH} stroke={colors.gridDot} strokeWidth={1.6} strokeLinecap="round" />
    </Svg>
  );
}
