import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../../../../shared/theme/tokens';
import { Text } from '../../../../shared/ui/Text';
import { MAX_PEN_WIDTH, MIN_PEN_WIDTH } from '../../toolPreferences';

const THUMB_SIZE = 22;
const WIDTH_RANGE = MAX_PEN_WIDTH - MIN_PEN_WIDTH;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WidthSliderProps {
  penWidth: number;
  onChange: (penWidth: number) => void;
}

export function WidthSlider({ penWidth, onChange }: WidthSliderProps): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const [travelDistance, setTravelDistance] = useState(0);
  const sliderPageX = useRef(0);
  const thumbOffset = ((penWidth - MIN_PEN_WIDTH) / WIDTH_RANGE) * travelDistance;

  function setPenWidth(value: number): void {
    const nextWidth = clamp(Math.round(value), MIN_PEN_WIDTH, MAX_PEN_WIDTH);
    if (nextWidth !== penWidth) {
      onChange(nextWidth);
    }
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    const fraction = (nativeEvent.pageX - sliderPageX.current - THUMB_SIZE / 2) / travelDistance;
    setPenWidth(MIN_PEN_WIDTH + fraction * WIDTH_RANGE);
  }

  // On Android, `locationX` of a later event is relative to whichever view is then under the finger.
  function handleGrant(event: GestureResponderEvent): void {
    sliderPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    handleMove(event);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    setPenWidth(penWidth + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View style={styles.row}>
      <Text aria-hidden variant="footnote" color="foregroundSubtle" style={styles.label}>
        {t('pen.width')}{' '}
        <Text variant="footnote" weight="semiBold">
          {penWidth}
        </Text>
      </Text>
      <Text aria-hidden variant="footnote" color="foregroundSubtle">
        {MIN_PEN_WIDTH}
      </Text>
      <View
        accessible
        role="slider"
        aria-label={t('pen.width')}
        aria-valuemin={MIN_PEN_WIDTH}
        aria-valuemax={MAX_PEN_WIDTH}
        aria-valuenow={penWidth}
        aria-valuetext={String(penWidth)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setTravelDistance(event.nativeEvent.layout.width - THUMB_SIZE)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.filledTrack, { width: thumbOffset + THUMB_SIZE / 2 }]} />
        </View>
        <View style={[styles.thumb, { left: thumbOffset }]} />
      </View>
      <Text aria-hidden variant="footnote" color="foregroundSubtle">
        {MAX_PEN_WIDTH}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 12 },
  label: { minWidth: 62 },
  slider: {
    flex: 1,
    height: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.gridDot },
  filledTrack: { height: 4, borderRadius: 2, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.onSolid,
  },
}));
