import type { BoardItem } from '../protocol/boardItems';

type OrderedItem = Pick<BoardItem, 'id' | 'z'> & { type: string };

/** Frames first, then by `z`, then by `id` in code unit order, which is the same on every device. */
export function comparePaintOrder(first: OrderedItem, second: OrderedItem): number {
  const isFirstFrame = first.type === 'frame';
  if (isFirstFrame !== (second.type === 'frame')) {
    return isFirstFrame ? -1 : 1;
  }
  if (first.z !== second.z) {
    return first.z - second.z;
  }
  return Number(first.id > second.id) - Number(first.id < second.id);
}
