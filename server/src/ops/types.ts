import type { User } from '@inkhall/core/protocol/accounts';
import type { ErrorCode } from '@inkhall/core/protocol/errors';
import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { Op } from '@inkhall/core/protocol/ops';

export type Author = Pick<User, 'id' | 'displayName'>;

/** The ops of one request. */
export interface OpBatch {
  author: Author;
  ops: Op[];
}

export interface OpRejection {
  status: number;
  code: ErrorCode;
  message: string;
  /** The stored item, for a conflict. */
  item?: CanvasItem | null;
}

export interface BatchResult {
  /** One for each accepted op, from the start of the batch. */
  revisions: number[];
  rejection?: OpRejection;
}
