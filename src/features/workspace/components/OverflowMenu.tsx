import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../../shared/api/account';
import { ActionSheet, type SheetAction } from '../../../shared/ui/ActionSheet';
import { canWriteProject } from '../../sync/canWriteProject';
import type { Workspace } from '../openWorkspace';

export type SheetName = 'menu' | 'people' | 'find' | 'addNotes' | 'export' | 'share' | 'rename';

interface OverflowMenuProps {
  workspace: Workspace;
  isVisible: boolean;
  onClose: () => void;
  onOpenSheet: (sheetName: SheetName) => void;
}

export function OverflowMenu({
  workspace: { session, canvas, editor },
  isVisible,
  onClose,
  onOpenSheet,
}: OverflowMenuProps): ReactElement {
  const { t } = useTranslation('workspace');
  const account = useAccount();
  const { project, hasAccess } = useStore(session.state);
  const canEdit = useStore(editor.state, state => state.canEdit);
  const canExport = useStore(session.state, canWriteProject);
  const canShare = hasAccess && account.hasFeature('members');
  const isOwner = hasAccess && project.role === 'owner';

  const actions = compact<SheetAction | false>([
    { icon: 'fit-screen', label: t('menu.fitContent'), onPress: () => canvas.fitContent() },
    { icon: 'search', label: t('find.title'), onPress: () => onOpenSheet('find') },
    canEdit && {
      icon: 'playlist-add',
      label: t('menu.addNotes'),
      onPress: () => onOpenSheet('addNotes'),
    },
    canExport && {
      icon: 'ios-share',
      label: t('export.title'),
      onPress: () => onOpenSheet('export'),
    },
    canShare && {
      icon: 'person-add',
      label: t(isOwner ? 'menu.share' : 'menu.members'),
      onPress: () => onOpenSheet('share'),
    },
    isOwner && { icon: 'edit', label: t('menu.rename'), onPress: () => onOpenSheet('rename') },
  ]);

  return (
    <ActionSheet isVisible={isVisible} onClose={onClose} title={project.name} actions={actions} />
  );
}
