import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { Text } from '../../../shared/ui/Text';
import type { PresenceController } from '../createPresenceController';
import { useCursorStyle } from '../hooks/useCursorStyle';
import type { PresentPeer } from '../peers/Roster';

const ARROW_SIZE = 24;
const ARROW_TIP_OFFSET = 2;
const ARROW_PATH = 'M2 2 21 9.5 12.6 12.6 9.5 21Z';
const MAX_LABEL_FONT_SCALE = 1.3;

interface RemoteCursorProps {
  presence: PresenceController;
  peer: PresentPeer;
}

export const RemoteCursor = memo(({ presence, peer }: RemoteCursorProps): ReactElement => {
  const styles = useStyles();
  const { colors } = useTheme();
  const motionStyle = useCursorStyle(presence, peer.connectionId);

  return (
    <Animated.View testID="cursor" style={[styles.cursor, motionStyle]}>
      <Svg width={ARROW_SIZE} height={ARROW_SIZE}>
        <Path
          d={ARROW_PATH}
          fill={peer.cursorColor}
          stroke={colors.onSolid}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.label, { backgroundColor: peer.cursorColor }]}>
        <Text
          variant="caption"
          color="onSolid"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {peer.displayName}
        </Text>
      </View>
    </Animated.View>
  );
});

const useStyles = makeStyles(({ radii }) => ({
  cursor: {
    position: 'absolute',
    left: -ARROW_TIP_OFFSET,
    top: -ARROW_TIP_OFFSET,
    alignItems: 'flex-start',
  },
  label: {
    maxWidth: 160,
    marginLeft: 15,
    marginTop: -5,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.sm,
  },
}));
