import type { User } from '@inkhall/core/protocol/accounts';

/** Returns only the public fields of a record that may also hold credentials. */
export function toUser({ id, email, displayName, cursorColor }: User): User {
  return { id, email, displayName, cursorColor };
}
