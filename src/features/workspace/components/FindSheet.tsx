import type { FrameItem } from '@inkhall/core/protocol/boardItems';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { BottomSheet } from '../../../shared/ui/BottomSheet';
import { useRunAfterModals } from '../../../shared/ui/modalQueue';
import { SearchField } from '../../../shared/ui/SearchField';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { StatusView } from '../../../shared/ui/StatusView';
import { useOutline } from '../hooks/useOutline';
import type { Workspace } from '../openWorkspace';
import type { OutlineItem } from '../outline/buildOutline';
import { revealItem } from '../outline/revealItem';
import { searchOutline, type OutlineRow } from '../outline/searchOutline';
import { OutlineItemRow } from './OutlineItemRow';

interface FindSheetProps {
  workspace: Workspace;
  isVisible: boolean;
  onClose: () => void;
}

/** The searchable outline of the board, which is also how a screen reader reads and edits it. */
export function FindSheet({ workspace, isVisible, onClose }: FindSheetProps): ReactElement {
  const { t } = useTranslation(['workspace', 'common']);
  const runAfterModals = useRunAfterModals();
  const { editor, documents } = workspace;

  function handleReveal(item: FrameItem | OutlineItem): void {
    onClose();
    revealItem(workspace, item);
  }

  function handleOpen(item: FrameItem | OutlineItem): void {
    handleReveal(item);
    runAfterModals(() =>
      item.type === 'document' ? documents.openDocument(item.id) : editor.startTextEditing(item.id),
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('find.title')}
      trailingAction={{ label: t('common:done'), onPress: onClose }}
      isFullHeight
    >
      <OutlineSearch workspace={workspace} onReveal={handleReveal} onOpen={handleOpen} />
    </BottomSheet>
  );
}

interface OutlineSearchProps {
  workspace: Workspace;
  onReveal: (item: FrameItem | OutlineItem) => void;
  onOpen: (item: FrameItem | OutlineItem) => void;
}

function OutlineSearch({ workspace, onReveal, onOpen }: OutlineSearchProps): ReactElement {
  const { t } = useTranslation('workspace');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const canEdit = useStore(workspace.editor.state, state => state.canEdit);
  const sections = useOutline(workspace.canvas);
  const rows = useMemo(() => searchOutline(sections, query), [sections, query]);

  function renderRow({ item: row }: { item: OutlineRow }): ReactElement {
    if (row.type === 'noFrameHeading') {
      return <SectionHeader title={t('outline.noFrame')} />;
    }
    return <OutlineItemRow item={row} canEdit={canEdit} onReveal={onReveal} onOpen={onOpen} />;
  }

  if (rows.length === 0 && query === '') {
    return (
      <StatusView
        icon="format-list-bulleted"
        title={t('find.emptyTitle')}
        message={t('find.emptyMessage')}
      />
    );
  }
  return (
    <>
      <View style={styles.searchRow}>
        <SearchField label={t('find.search')} value={query} onChangeText={setQuery} />
      </View>
      {rows.length === 0 ? (
        <StatusView
          icon="search-off"
          title={t('find.noResultsTitle')}
          message={t('find.noResultsMessage')}
        />
      ) : (
        <FlatList
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.id}
          initialNumToRender={12}
          windowSize={3}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  searchRow: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
