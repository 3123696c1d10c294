import type { DocumentAsset } from '@inkhall/core/protocol/assets';
import type { Feedback } from '@inkhall/core/protocol/feedback';
import type { Generated, Kysely } from 'kysely';
import type {
  AccessTokenRecord,
  ItemRecord,
  Membership,
  MetadataKey,
  NewProject,
  OpReceipt,
  SessionRecord,
  UserRecord,
} from '../types';

/** The schema that the migrations create. CamelCasePlugin maps these names to snake case. */
export interface Tables {
  users: UserRecord;
  sessions: SessionRecord;
  accessTokens: AccessTokenRecord;
  projects: NewProject & {
    updatedAt: string;
    deleted: Generated<boolean>;
    revision: Generated<number>;
    liveItemCount: Generated<number>;
  };
  members: Membership;
  items: ItemRecord & { projectId: string };
  opReceipts: OpReceipt & { projectId: string };
  assets: DocumentAsset;
  feedback: Omit<Feedback, 'logAttached'> & { log: string | null };
  metadata: { key: MetadataKey; value: string };
}

export type Database = Kysely<Tables>;
