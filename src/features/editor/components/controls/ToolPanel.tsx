import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { usePreference } from '../../../../shared/preferences/usePreference';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { FloatingPanel } from '../../../../shared/ui/FloatingPanel';
import { SegmentedControl } from '../../../../shared/ui/SegmentedControl';
import type { Preference } from '../../../../shared/preferences/preferences';
import type { PaletteName } from '../../items/itemColors';
import {
  NOTE_COLOR_PREFERENCE,
  SHAPE_KINDS,
  SHAPE_OPTIONS_PREFERENCE,
  TEXT_COLOR_PREFERENCE,
} from '../../toolPreferences';
import type { Editor } from '../../types';
import { ColorSwatches } from '../ColorSwatches';
import { PenPanel } from './PenPanel';

const SHAPE_ICONS = { rectangle: 'rectangle', ellipse: 'circle', arrow: 'arrow-outward' } as const;

interface ColorPanelProps {
  paletteName: PaletteName;
  preference: Preference<string>;
}

function ColorPanel({ paletteName, preference }: ColorPanelProps): ReactElement {
  const styles = useStyles();
  const [color, setColor] = usePreference(preference);
  return (
    <FloatingPanel style={styles.swatches}>
      <ColorSwatches paletteName={paletteName} selectedColor={color} onSelect={setColor} />
    </FloatingPanel>
  );
}

function ShapePanel(): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const [options, setOptions] = usePreference(SHAPE_OPTIONS_PREFERENCE);
  // The kinds are the last row, so that they stay under the finger when the fill row appears.
  return (
    <FloatingPanel>
      <View style={[styles.swatches, styles.divided]}>
        {options.kind !== 'arrow' && (
          <ColorSwatches
            paletteName="fill"
            selectedColor={options.fillColor}
            onSelect={fillColor => setOptions({ ...options, fillColor })}
          />
        )}
        <ColorSwatches
          paletteName="ink"
          selectedColor={options.strokeColor}
          onSelect={strokeColor => setOptions({ ...options, strokeColor })}
        />
      </View>
      <SegmentedControl
        options={SHAPE_KINDS.map(kind => ({
          value: kind,
          label: t(`shapes.${kind}`),
          icon: SHAPE_ICONS[kind],
        }))}
        value={options.kind}
        onChange={kind => setOptions({ ...options, kind })}
      />
    </FloatingPanel>
  );
}

/** The options of the active tool, while its panel is open. */
export function ToolPanel({ editor }: { editor: Editor }): ReactElement | null {
  const toolName = useStore(editor.state, state => (state.isToolPanelOpen ? state.toolName : null));
  switch (toolName) {
    case 'pen':
      return <PenPanel />;
    case 'shape':
      return <ShapePanel />;
    case 'note':
      return <ColorPanel paletteName="note" preference={NOTE_COLOR_PREFERENCE} />;
    case 'text':
      return <ColorPanel paletteName="ink" preference={TEXT_COLOR_PREFERENCE} />;
    default:
      return null;
  }
}

const useStyles = makeStyles(({ colors }) => ({
  swatches: { paddingVertical: 3 },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
