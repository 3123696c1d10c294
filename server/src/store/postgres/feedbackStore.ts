import { sql } from 'kysely';
import type { FeedbackStore } from '../types';
import type { Database } from './tables';

export function createFeedbackStore(database: Database): FeedbackStore {
  return {
    async insert({ id, userId, text, appVersion, createdAt }, log) {
      await database
        .insertInto('feedback')
        .values({ id, userId, text, appVersion, createdAt, log })
        .execute();
    },
    listRecent: maxCount =>
      database
        .selectFrom('feedback')
        .innerJoin('users', 'users.id', 'feedback.userId')
        .select(['feedback.id', 'userId', 'email', 'text', 'appVersion', 'createdAt'])
        .select(sql<boolean>`log is not null`.as('logAttached'))
        .orderBy('createdAt', 'desc')
        .limit(maxCount)
        .execute(),
    async findLog(feedbackId) {
      const row = await database
        .selectFrom('feedback')
        .select('log')
        .where('id', '=', feedbackId)
        .executeTakeFirst();
      return row?.log ?? undefined;
    },
  };
}
