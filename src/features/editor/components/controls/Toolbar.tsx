import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { makeStyles } from '../../../../shared/theme/makeStyles';
import { FloatingPanel } from '../../../../shared/ui/FloatingPanel';
import { IconButton } from '../../../../shared/ui/IconButton';
import { usePreference } from '../../../../shared/preferences/usePreference';
import { PEN_KIND_PREFERENCE } from '../../toolPreferences';
import { TOOL_NAMES, type Editor } from '../../types';
import { TOOL_ICONS } from './toolIcons';

const TOOLBAR_HEIGHT = 56;

export interface ToolbarProps {
  editor: Editor;
  /** Also called while inserting is unavailable, so that the caller can say why. */
  onInsertDocument: () => void;
  isInsertDocumentAvailable: boolean;
}

export function Toolbar({
  editor,
  onInsertDocument,
  isInsertDocumentAvailable,
}: ToolbarProps): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const activeToolName = useStore(editor.state, state => state.toolName);
  const [penKind] = usePreference(PEN_KIND_PREFERENCE);

  return (
    <FloatingPanel role="toolbar" aria-label={t('tools.toolbar')} style={styles.toolbar}>
      {TOOL_NAMES.map(toolName => {
        const icon = TOOL_ICONS[toolName === 'pen' ? penKind : toolName];
        const isActive = toolName === activeToolName;
        return (
          <IconButton
            key={toolName}
            icon={isActive ? `${icon}-filled` : icon}
            label={t(`tools.${toolName}`)}
            isSelected={isActive}
            onPress={() => editor.setTool(toolName)}
          />
        );
      })}
      <IconButton
        icon="upload-file"
        label={t('tools.insertDocument')}
        color={isInsertDocumentAvailable ? 'foreground' : 'controlOutline'}
        onPress={onInsertDocument}
      />
    </FloatingPanel>
  );
}

const useStyles = makeStyles(() => ({
  toolbar: {
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
