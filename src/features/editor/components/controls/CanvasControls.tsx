import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { BackToContentButton } from '../../../canvas/components/BackToContentButton';
import { ZoomControl } from '../../../canvas/components/ZoomControl';
import { canWriteProject } from '../../../sync/canWriteProject';
import { HistoryButtons } from './HistoryButtons';
import { Toolbar, type ToolbarProps } from './Toolbar';
import { ToolPanel } from './ToolPanel';
import { ViewOnlyLabel } from './ViewOnlyLabel';

/** In points. */
const TOOLBAR_WIDTH = 370;
const MARGIN = 10;
/** Leaves room for eight touch targets on a screen that is 360 points wide. */
const NARROW_MARGIN = 3;
const MIN_SINGLE_ROW_WIDTH = 600;

/** The toolbar with its panel, Undo and Redo, and the zoom pill. In landscape they share one row. */
export function CanvasControls(toolbarProps: ToolbarProps): ReactElement {
  const { editor } = toolbarProps;
  const { canvas } = editor;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const width = useStore(canvas.state, state => state.size.width) - insets.left - insets.right;
  const canWrite = useStore(editor.session.state, canWriteProject);
  const margin = width < TOOLBAR_WIDTH + 2 * NARROW_MARGIN ? NARROW_MARGIN : MARGIN;
  const padding = {
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
    paddingBottom: Math.max(insets.bottom, MARGIN),
  };
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH;
  const tools = canWrite && (
    <View style={styles.tools}>
      <ToolPanel editor={editor} />
      <Toolbar {...toolbarProps} />
    </View>
  );

  return (
    <View style={[styles.controls, padding]}>
      {isSingleRow && <BackToContentButton canvas={canvas} />}
      <View style={styles.row}>
        {canWrite ? <HistoryButtons history={editor.history} /> : <ViewOnlyLabel />}
        {isSingleRow ? tools : <BackToContentButton canvas={canvas} />}
        <ZoomControl canvas={canvas} />
      </View>
      {!isSingleRow && tools}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  controls: { alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  tools: { width: TOOLBAR_WIDTH, maxWidth: '100%', gap: spacing.xs, pointerEvents: 'box-none' },
}));
