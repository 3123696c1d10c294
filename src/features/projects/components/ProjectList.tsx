import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  useWindowDimensions,
  View,
  type ListRenderItem,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePreference } from '../../../shared/preferences/usePreference';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { SearchField } from '../../../shared/ui/SearchField';
import { StatusView } from '../../../shared/ui/StatusView';
import type { ProjectListEntry } from '../../sync/types';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { SORT_ORDER_PREFERENCE, buildProjectIndex, searchProjects } from '../list/projectIndex';
import { PROJECT_ROW_HEIGHT, ProjectRow } from './ProjectRow';
import { SortButton } from './SortButton';

/** In screen heights. Each mounted row requests its thumbnail, so the default of 21 is too large. */
const RENDER_WINDOW_SIZE = 5;

interface ProjectListProps extends Pick<ScrollViewProps, 'refreshControl'> {
  entries: ProjectListEntry[];
  onEntryPress: (entry: ProjectListEntry) => void;
  onEntryLongPress: (entry: ProjectListEntry) => void;
}

function getRowKey(entry: ProjectListEntry): string {
  return entry.project.id;
}

function getRowLayout(
  _: unknown,
  index: number,
): { length: number; offset: number; index: number } {
  return { length: PROJECT_ROW_HEIGHT, offset: PROJECT_ROW_HEIGHT * index, index };
}

/** The project rows below their search and sort controls. */
export function ProjectList({
  entries,
  onEntryPress,
  onEntryLongPress,
  refreshControl,
}: ProjectListProps): ReactElement {
  const { t, i18n } = useTranslation('projects');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTextEnlarged = useWindowDimensions().fontScale > 1;
  const now = useCurrentTime();
  const listRef = useRef<FlatList<ProjectListEntry>>(null);
  const [searchText, setSearchText] = useState('');
  const [sortOrder, setSortOrder] = usePreference(SORT_ORDER_PREFERENCE);
  const projectIndex = useMemo(
    () => buildProjectIndex(entries, sortOrder, i18n.language),
    [entries, sortOrder, i18n.language],
  );
  const matchingEntries = useMemo(
    () => searchProjects(projectIndex, searchText),
    [projectIndex, searchText],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, sortOrder]);

  const renderRow = useCallback<ListRenderItem<ProjectListEntry>>(
    ({ item }) => (
      <ProjectRow
        entry={item}
        now={now}
        isTextEnlarged={isTextEnlarged}
        onPress={onEntryPress}
        onLongPress={onEntryLongPress}
      />
    ),
    [now, isTextEnlarged, onEntryPress, onEntryLongPress],
  );

  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          label={t('list.search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.searchField}
        />
        <SortButton sortOrder={sortOrder} onChange={setSortOrder} />
      </View>
      {matchingEntries.length === 0 ? (
        <StatusView
          icon="search-off"
          title={t('noResults.title')}
          message={t('noResults.message', { searchText: searchText.trim() })}
          action={{
            variant: 'secondary',
            label: t('noResults.clear'),
            onPress: () => setSearchText(''),
          }}
        />
      ) : (
        <FlatList
          ref={listRef}
          data={matchingEntries}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          getItemLayout={isTextEnlarged ? undefined : getRowLayout}
          windowSize={RENDER_WINDOW_SIZE}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  searchField: { flex: 1 },
}));
