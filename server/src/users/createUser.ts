import { randomInt, randomUUID } from 'node:crypto';
import { CURSOR_COLORS } from '@inkhall/core/design/palettes';
import type { UserRecord, UserStore } from '../store/types';

type NewUser = Pick<UserRecord, 'email' | 'displayName'> & Partial<UserRecord>;

function chooseCursorColor(): string {
  const colors = Object.values(CURSOR_COLORS);
  return colors[randomInt(colors.length)] ?? CURSOR_COLORS.slate;
}

/** Returns the stored user, or undefined when the email is already in use. */
export async function createUser(
  users: UserStore,
  fields: NewUser,
): Promise<UserRecord | undefined> {
  const user: UserRecord = {
    id: randomUUID(),
    cursorColor: chooseCursorColor(),
    passwordHash: null,
    isDisabled: false,
    ssoIssuer: null,
    ssoSubject: null,
    ...fields,
  };
  return (await users.insert(user)) ? user : undefined;
}
