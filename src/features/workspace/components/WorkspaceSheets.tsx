import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../../shared/api/account';
import { AddNotesSheet } from '../../editor/components/AddNotesSheet';
import { PeopleSheet } from '../../presence/components/PeopleSheet';
import { RenameProjectSheet } from '../../projects/components/RenameProjectSheet';
import { ShareSheet } from '../../projects/components/ShareSheet';
import { canWriteProject } from '../../sync/canWriteProject';
import type { Workspace } from '../openWorkspace';
import { ExportSheet } from './ExportSheet';
import { FindSheet } from './FindSheet';
import { OverflowMenu, type SheetName } from './OverflowMenu';

interface WorkspaceSheetsProps {
  workspace: Workspace;
  openSheetName: SheetName | null;
  onOpenSheetChange: (sheetName: SheetName | null) => void;
}

/** The sheets that the top bar opens, one at a time. */
export function WorkspaceSheets({
  workspace,
  openSheetName,
  onOpenSheetChange,
}: WorkspaceSheetsProps): ReactElement {
  const { session, editor, presence } = workspace;
  const canShare = useAccount().hasFeature('members');
  const canExport = useStore(session.state, canWriteProject);
  const project = useStore(session.state, state => state.project);

  function getSheetProps(sheetName: SheetName): { isVisible: boolean; onClose: () => void } {
    return { isVisible: sheetName === openSheetName, onClose: () => onOpenSheetChange(null) };
  }

  return (
    <>
      <OverflowMenu
        {...getSheetProps('menu')}
        workspace={workspace}
        onOpenSheet={onOpenSheetChange}
      />
      <PeopleSheet
        {...getSheetProps('people')}
        presence={presence}
        onSharePress={canShare ? () => onOpenSheetChange('share') : undefined}
      />
      <FindSheet {...getSheetProps('find')} workspace={workspace} />
      <AddNotesSheet {...getSheetProps('addNotes')} editor={editor} />
      {canExport && <ExportSheet {...getSheetProps('export')} workspace={workspace} />}
      <ShareSheet {...getSheetProps('share')} project={project} />
      <RenameProjectSheet {...getSheetProps('rename')} project={project} />
    </>
  );
}
