import type { UserRecord, UserStore } from '../store/types';
import { createUser } from '../users/createUser';
import type { SsoIdentity } from './types';

/** Returns the account of `identity`, linking it by a verified email on first use, or undefined when it has none. */
export async function resolveSsoUser(
  users: UserStore,
  { issuer, subject, verifiedEmail: email, displayName }: SsoIdentity,
  canCreateAccounts: boolean,
): Promise<UserRecord | undefined> {
  const linkedUser = await users.findBySsoIdentity(issuer, subject);
  if (linkedUser || email === undefined) {
    return linkedUser;
  }

  const link = { ssoIssuer: issuer, ssoSubject: subject };
  const user = await users.findByEmail(email);
  if (!user) {
    return canCreateAccounts
      ? createUser(users, { email, displayName: displayName ?? email, ...link })
      : undefined;
  }
  // The provider has reassigned the email to another person, who must not inherit the account.
  if (user.ssoIssuer === issuer) {
    return undefined;
  }
  await users.update(user.id, link);
  return { ...user, ...link };
}
