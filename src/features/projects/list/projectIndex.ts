import { z } from 'zod';
import type { Preference } from '../../../shared/preferences/preferences';
import { createSearchMatcher, normalizeSearchText } from '../../../shared/utils/searchText';
import type { ProjectListEntry } from '../../sync/types';

const sortOrderSchema = z.enum(['edited', 'name']);
export type SortOrder = z.infer<typeof sortOrderSchema>;

export const SORT_ORDER_PREFERENCE: Preference<SortOrder> = {
  key: 'projectSortOrder',
  schema: sortOrderSchema,
  defaultValue: 'edited',
};

interface IndexedProject {
  entry: ProjectListEntry;
  normalizedName: string;
  updatedAtMs: number;
}

/** Sorts `entries` and normalises their names once, so that a keystroke in the search field only filters. */
export function buildProjectIndex(
  entries: ProjectListEntry[],
  sortOrder: SortOrder,
  language: string,
): IndexedProject[] {
  const index = entries.map(entry => ({
    entry,
    normalizedName: normalizeSearchText(entry.project.name),
    updatedAtMs: Date.parse(entry.project.updatedAt),
  }));
  if (sortOrder === 'edited') {
    return index.sort((first, second) => second.updatedAtMs - first.updatedAtMs);
  }
  const collator = new Intl.Collator(language, { numeric: true });
  return index.sort((first, second) =>
    collator.compare(first.entry.project.name, second.entry.project.name),
  );
}

export function searchProjects(index: IndexedProject[], searchText: string): ProjectListEntry[] {
  const isMatch = createSearchMatcher(searchText);
  return index.filter(({ normalizedName }) => isMatch(normalizedName)).map(({ entry }) => entry);
}
