import type { FrameItem } from '@inkhall/core/protocol/boardItems';
import { createSearchMatcher, normalizeSearchText } from '../../../shared/utils/searchText';
import { getOutlineText, type OutlineItem, type OutlineSection } from './buildOutline';

/** A frame, an item, or the heading above the items that lie in no frame. */
export type OutlineRow = FrameItem | OutlineItem | typeof NO_FRAME_HEADING;

const NO_FRAME_HEADING = { type: 'noFrameHeading', id: 'noFrameHeading' } as const;

const searchTextsByContent = new WeakMap<object, string>();

function getSearchText(item: FrameItem | OutlineItem): string {
  let searchText = searchTextsByContent.get(item.content);
  if (searchText === undefined) {
    searchText = normalizeSearchText(getOutlineText(item));
    searchTextsByContent.set(item.content, searchText);
  }
  return searchText;
}

/** Returns the rows that match `query`, each item below its frame. An empty query matches every row. */
export function searchOutline(sections: OutlineSection[], query: string): OutlineRow[] {
  const matchesQuery = createSearchMatcher(query);
  const hasFrames = sections.length > 1;

  return sections.flatMap(({ frame, items }): OutlineRow[] => {
    const matchingItems = items.filter(item => matchesQuery(getSearchText(item)));
    const isFrameMatching = frame !== null && matchesQuery(getSearchText(frame));
    const hasHeading = isFrameMatching || (hasFrames && matchingItems.length > 0);
    return hasHeading ? [frame ?? NO_FRAME_HEADING, ...matchingItems] : matchingItems;
  });
}
