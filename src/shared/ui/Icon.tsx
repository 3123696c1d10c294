import { ICON_PATHS, type IconName } from '@inkhall/core/design/icons';
import type { ColorToken } from '@inkhall/core/design/themeColors';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A content colour, such as a cursor's, in place of the theme's `color`. */
  fill?: string;
}

export function Icon({ name, size = 24, color = 'foreground', fill }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ICON_PATHS[name]} fill={fill ?? colors[color]} />
      </Svg>
    </View>
  );
}
