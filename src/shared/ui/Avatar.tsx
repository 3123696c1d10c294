import { CURSOR_COLORS } from '@inkhall/core/design/palettes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

const DEFAULT_SIZE = 40;

interface AvatarProps {
  displayName: string;
  color?: string | null;
  /** Below DEFAULT_SIZE the avatar shows one initial instead of two. */
  size?: number;
  /** Draws the initials in `color` on white, for use on a bar of that colour. */
  isInverted?: boolean;
}

function getInitials(displayName: string, maxCount: number): string {
  const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .slice(0, maxCount)
    .map(word => [...splitGraphemes(word)][0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  displayName,
  color,
  size = DEFAULT_SIZE,
  isInverted = false,
}: AvatarProps): ReactElement {
  const isSmall = size < DEFAULT_SIZE;
  const { onSolid } = useTheme().colors;
  const userColor = color ?? CURSOR_COLORS.slate;
  const [backgroundColor, textColor] = isInverted ? [onSolid, userColor] : [userColor, onSolid];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Text
        variant={isSmall ? 'caption' : 'body'}
        weight="semiBold"
        style={{ color: textColor }}
        allowFontScaling={false}
      >
        {getInitials(displayName, isSmall ? 1 : 2)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
