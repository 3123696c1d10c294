import type { KnownItem } from '@inkhall/core/protocol/boardItems';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { CONTROL_HEIGHT, MIN_TOUCH_TARGET } from '../../../../shared/theme/tokens';
import { FloatingPanel } from '../../../../shared/ui/FloatingPanel';
import { Touchable } from '../../../../shared/ui/Touchable';
import { setSelectionColor } from '../../commands/selectionCommands';
import { getPaletteUsages } from '../../items/itemColors';
import { isLockedItem } from '../../items/itemQueries';
import { getContextBarPosition } from '../../selection/contextBarPosition';
import type { SelectionGeometry } from '../../selection/selectionGeometry';
import type { Editor } from '../../types';
import { ColorDot, ColorSwatches } from '../ColorSwatches';
import { LockedActions, UnlockedActions } from './SelectionActions';

/** The panel's padding and border above and below its rows, in points. */
const PANEL_INSET = 4;

interface AlignedRowProps extends PropsWithChildren {
  top: number;
  horizontalFraction: number;
}

/** The spacers share the free width, which keeps the child on screen without measuring it. */
function AlignedRow({ top, horizontalFraction, children }: AlignedRowProps): ReactElement {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.row, { top, left, right }]}>
      <View style={{ flexGrow: horizontalFraction }} />
      {children}
      <View style={{ flexGrow: 1 - horizontalFraction }} />
    </View>
  );
}

interface ContextBarProps {
  editor: Editor;
  items: KnownItem[];
  geometry: SelectionGeometry;
}

export function ContextBar({ editor, items, geometry }: ContextBarProps): ReactElement | null {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const size = useStore(editor.canvas.state, state => state.size);
  const top = useStore(editor.state, state => state.bannersHeight);
  const bottom = useStore(editor.state, state => state.controlsHeight);
  const [isColorPanelOpen, setIsColorPanelOpen] = useState(false);
  const isLocked = items.some(isLockedItem);
  const palettes = useMemo(() => (isLocked ? [] : getPaletteUsages(items)), [items, isLocked]);
  const panelHeight = palettes.length * MIN_TOUCH_TARGET + 2 * PANEL_INSET;
  const position = getContextBarPosition(geometry, size, { top, bottom }, panelHeight);
  if (position === null) {
    return null;
  }

  const { barTop, panelTop, horizontalFraction } = position;
  const hasColors = palettes.length > 0;
  return (
    <>
      <AlignedRow top={barTop} horizontalFraction={horizontalFraction}>
        <FloatingPanel
          role="toolbar"
          aria-label={t('selection.itemCount', { count: items.length })}
          style={styles.bar}
        >
          {hasColors && (
            <Touchable
              aria-label={t('selection.color')}
              aria-expanded={isColorPanelOpen}
              onPress={() => setIsColorPanelOpen(!isColorPanelOpen)}
              style={[styles.colorButton, isColorPanelOpen && styles.expandedColorButton]}
            >
              <ColorDot color={palettes[0].colors[0]} />
            </Touchable>
          )}
          {isLocked ? (
            <LockedActions editor={editor} />
          ) : (
            <UnlockedActions editor={editor} items={items} />
          )}
        </FloatingPanel>
      </AlignedRow>
      {hasColors && isColorPanelOpen && (
        <AlignedRow top={panelTop} horizontalFraction={horizontalFraction}>
          <FloatingPanel style={styles.colorPanel}>
            {palettes.map(({ paletteName, colors }) => (
              <ColorSwatches
                key={paletteName}
                paletteName={paletteName}
                selectedColor={colors.length === 1 ? colors[0] : undefined}
                onSelect={color => setSelectionColor(editor, paletteName, color)}
              />
            ))}
          </FloatingPanel>
        </AlignedRow>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  row: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: 3,
    pointerEvents: 'box-none',
  },
  bar: {
    flexShrink: 1,
    height: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 1,
  },
  colorButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg - 2,
  },
  expandedColorButton: { backgroundColor: colors.primaryContainer },
  colorPanel: { flexShrink: 1, paddingVertical: PANEL_INSET - 1 },
}));
