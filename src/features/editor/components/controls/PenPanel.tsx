import { HIGHLIGHTER_OPACITY } from '@inkhall/core/design/palettes';
import { getThemedInkColor } from '@inkhall/core/drawing/itemColors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePreference } from '../../../../shared/preferences/usePreference';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { useTheme } from '../../../../shared/theme/ThemeProvider';
import { MIN_TOUCH_TARGET } from '../../../../shared/theme/tokens';
import { FloatingPanel } from '../../../../shared/ui/FloatingPanel';
import { Icon } from '../../../../shared/ui/Icon';
import { SwitchRow } from '../../../../shared/ui/SwitchRow';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import {
  PEN_KINDS,
  PEN_KIND_PREFERENCE,
  PEN_STYLE_PREFERENCES,
  STYLUS_ONLY_PREFERENCE,
  type PenKind,
} from '../../toolPreferences';
import { ColorSwatches } from '../ColorSwatches';
import { TOOL_ICONS } from './toolIcons';
import { WidthSlider } from './WidthSlider';

const SAMPLE_WIDTH = 96;
const SAMPLE_PATH = 'M16 28C22 14 29 13 37 22S50 28 56 21S68 18 80 21';

function PenKindTab({ penKind }: { penKind: PenKind }): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const [activePenKind, setPenKind] = usePreference(PEN_KIND_PREFERENCE);
  const isActive = penKind === activePenKind;
  const color = isActive ? 'foreground' : 'foregroundSubtle';
  return (
    <Touchable
      role="tab"
      aria-label={t(`pen.${penKind}`)}
      aria-selected={isActive}
      onPress={() => setPenKind(penKind)}
      style={[styles.tab, isActive && styles.activeTab]}
    >
      <Icon name={TOOL_ICONS[penKind]} size={20} color={color} />
      <Text
        weight={isActive ? 'semiBold' : 'medium'}
        color={color}
        numberOfLines={1}
        style={styles.tabLabel}
      >
        {t(`pen.${penKind}`)}
      </Text>
    </Touchable>
  );
}

export function PenPanel(): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const [penKind] = usePreference(PEN_KIND_PREFERENCE);
  const [penStyle, setPenStyle] = usePreference(PEN_STYLE_PREFERENCES[penKind]);
  const [isStylusOnly, setIsStylusOnly] = usePreference(STYLUS_ONLY_PREFERENCE);
  const isHighlighter = penKind === 'highlighter';

  return (
    <FloatingPanel style={styles.panel}>
      <View style={styles.header}>
        <View role="tablist" style={styles.tabs}>
          {PEN_KINDS.map(kind => (
            <PenKindTab key={kind} penKind={kind} />
          ))}
        </View>
        <View aria-hidden>
          <Svg width={SAMPLE_WIDTH} height={MIN_TOUCH_TARGET}>
            <Path
              d={SAMPLE_PATH}
              fill="none"
              stroke={getThemedInkColor(penStyle.color, colorScheme)}
              strokeLinecap="round"
              strokeOpacity={isHighlighter ? HIGHLIGHTER_OPACITY : 1}
              strokeWidth={penStyle.width}
            />
          </Svg>
        </View>
      </View>
      <ColorSwatches
        paletteName={isHighlighter ? 'highlighter' : 'ink'}
        selectedColor={penStyle.color}
        onSelect={color => setPenStyle({ ...penStyle, color })}
      />
      <WidthSlider
        penWidth={penStyle.width}
        onChange={width => setPenStyle({ ...penStyle, width })}
      />
      {isStylusOnly !== null && (
        <SwitchRow
          label={t('pen.stylusOnly')}
          value={isStylusOnly}
          onValueChange={setIsStylusOnly}
          style={styles.stylusRow}
        />
      )}
    </FloatingPanel>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  panel: { paddingBottom: 5 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginBottom: spacing.xs,
    paddingLeft: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tabs: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.xs },
  tab: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  activeTab: { borderBottomColor: colors.primary },
  tabLabel: { flexShrink: 1 },
  stylusRow: { paddingHorizontal: 12, paddingVertical: spacing.xs },
}));
