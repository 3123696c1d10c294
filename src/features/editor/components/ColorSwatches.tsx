import { HIGHLIGHTER_COLOR, INK_COLORS, NOTE_COLORS } from '@inkhall/core/design/palettes';
import { getThemedInkColor } from '@inkhall/core/drawing/itemColors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/tokens';
import { Icon } from '../../../shared/ui/Icon';
import { Touchable } from '../../../shared/ui/Touchable';
import { NO_FILL, type PaletteName } from '../items/itemColors';

const DOT_SIZE = 26;
const RING_SIZE = 36;

const NOTE_SWATCHES = (['yellow', 'orange', 'pink', 'purple', 'blue', 'green'] as const).map(
  name => ({ name, color: NOTE_COLORS[name] }),
);
const INK_SWATCHES = (
  ['black', 'grey', 'red', 'orange', 'green', 'blue', 'purple', 'pink'] as const
).map(name => ({ name, color: INK_COLORS[name] }));

const SWATCHES = {
  note: NOTE_SWATCHES,
  ink: INK_SWATCHES,
  highlighter: [
    { name: 'yellow', color: HIGHLIGHTER_COLOR },
    ...INK_SWATCHES.filter(({ name }) => name !== 'black'),
  ],
  fill: [{ name: 'none', color: NO_FILL }, ...NOTE_SWATCHES],
} as const;

interface ColorSwatchesProps {
  paletteName: PaletteName;
  /** Undefined when the selected items differ in colour. */
  selectedColor: string | undefined;
  onSelect: (color: string) => void;
}

export function ColorDot({ color }: { color: string }): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  if (color === NO_FILL) {
    return <Icon name="format-color-reset" color="foregroundSubtle" />;
  }
  return <View style={[styles.dot, { backgroundColor: getThemedInkColor(color, colorScheme) }]} />;
}

export function ColorSwatches({
  paletteName,
  selectedColor,
  onSelect,
}: ColorSwatchesProps): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t(`palettes.${paletteName}`)}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {SWATCHES[paletteName].map(({ name, color }) => {
        const isChecked = color.toUpperCase() === selectedColor?.toUpperCase();
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={isChecked}
            onPress={() => onSelect(color)}
            style={styles.swatch}
          >
            {isChecked && <View style={styles.ring} />}
            <ColorDot color={color} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexGrow: 1, justifyContent: 'space-around' },
  swatch: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 1,
    borderColor: colors.floatingShadow,
    borderRadius: DOT_SIZE / 2,
  },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RING_SIZE / 2,
  },
}));
