import { randomUUID } from 'node:crypto';
import type { Store } from '@inkhall/server/store/types';
import { toUser } from '@inkhall/server/users/toUser';
import { EARLIER, LATER, NOW, STORE_IMPLEMENTATIONS, insertUser } from './storeContract';

describe.each(STORE_IMPLEMENTATIONS)('$name', ({ openStore }) => {
  let store: Store;
  beforeAll(async () => {
    store = await openStore();
  });
  afterAll(() => store.close());

  async function insertSession({ sessionExpiresAt = LATER, tokenExpiresAt = LATER } = {}) {
    const user = await insertUser(store);
    const [id, refreshTokenHash, tokenHash] = [randomUUID(), randomUUID(), randomUUID()];
    await store.sessions.insert({
      id,
      userId: user.id,
      refreshTokenHash,
      expiresAt: sessionExpiresAt,
    });
    await store.sessions.insertAccessToken({ tokenHash, sessionId: id, expiresAt: tokenExpiresAt });
    return { id, user, refreshTokenHash, tokenHash };
  }

  async function readSession({ id, tokenHash, refreshTokenHash }, now = NOW) {
    return {
      byAccessToken: await store.sessions.findByAccessToken(tokenHash, now),
      byRefreshToken: await store.sessions.findByRefreshToken(refreshTokenHash, now),
      activeIds: await store.sessions.filterActiveIds([id], now),
    };
  }

  const INACTIVE_SESSION = { byAccessToken: undefined, byRefreshToken: undefined, activeIds: [] };

  test('finds a user by id, email and identity', async () => {
    const user = await insertUser(store, { ssoIssuer: 'issuer', ssoSubject: 'subject' });

    expect(await store.users.findById(user.id)).toEqual(user);
    expect(await store.users.findByEmail(user.email)).toEqual(user);
    expect(await store.users.findBySsoIdentity('issuer', 'subject')).toEqual(user);
  });

  test('does not match the same subject of another issuer', async () => {
    await insertUser(store, { ssoIssuer: 'first', ssoSubject: 'shared' });

    expect(await store.users.findBySsoIdentity('second', 'shared')).toBeUndefined();
  });

  test('refuses a second user with the same email', async () => {
    const user = await insertUser(store);

    expect(await store.users.insert({ ...user, id: randomUUID() })).toBe(false);
    expect(await store.users.findByEmail(user.email)).toEqual(user);
  });

  test('updates only the given fields of a user', async () => {
    const user = await insertUser(store);

    await store.users.update(user.id, { passwordHash: 'hash' });

    expect(await store.users.listAll()).toContainEqual({ ...user, passwordHash: 'hash' });
  });

  test('finds a session with the public fields of its user', async () => {
    const session = await insertSession();
    const caller = { sessionId: session.id, user: toUser(session.user) };

    expect(await readSession(session)).toEqual({
      byAccessToken: caller,
      byRefreshToken: caller,
      activeIds: [session.id],
    });
  });

  test('omits an expired access token of an active session', async () => {
    const session = await insertSession({ tokenExpiresAt: NOW });

    expect(await readSession(session)).toMatchObject({
      byAccessToken: undefined,
      activeIds: [session.id],
    });
  });

  test('omits an expired session', async () => {
    const session = await insertSession({ sessionExpiresAt: NOW });

    expect(await readSession(session)).toEqual(INACTIVE_SESSION);
  });

  test('omits the session of a disabled user', async () => {
    const session = await insertSession();

    await store.users.update(session.user.id, { isDisabled: true });

    expect(await readSession(session)).toEqual(INACTIVE_SESSION);
  });

  test('deletes a session by its expired access token', async () => {
    const session = await insertSession({ tokenExpiresAt: EARLIER });

    expect(await store.sessions.deleteByAccessToken(session.tokenHash)).toBe(session.id);
    expect(await readSession(session)).toEqual(INACTIVE_SESSION);
  });

  test('deletes the sessions of one user only', async () => {
    const [target, other] = [await insertSession(), await insertSession()];

    await store.sessions.deleteByUser(target.user.id);

    expect(await store.sessions.filterActiveIds([target.id, other.id], NOW)).toEqual([other.id]);
  });

  test('deletes expired sessions only', async () => {
    const [expired, active] = [
      await insertSession({ sessionExpiresAt: NOW }),
      await insertSession(),
    ];

    await store.sessions.deleteExpired(NOW);

    expect(await store.sessions.filterActiveIds([expired.id, active.id], EARLIER)).toEqual([
      active.id,
    ]);
  });

  test('ignores an access token for a deleted session', async () => {
    await store.sessions.insertAccessToken({
      tokenHash: 'orphan',
      sessionId: randomUUID(),
      expiresAt: LATER,
    });

    expect(await store.sessions.deleteByAccessToken('orphan')).toBeUndefined();
  });

  test('lists the newest feedback with its author and log', async () => {
    const { id: userId, email } = await insertUser(store);
    const older = {
      id: randomUUID(),
      userId,
      text: 'Hi',
      appVersion: '1.0.0',
      createdAt: EARLIER,
      logAttached: false,
    };
    const newer = { ...older, id: randomUUID(), createdAt: NOW, logAttached: true };

    await store.feedback.insert(older, null);
    await store.feedback.insert(newer, 'log line');

    expect(await store.feedback.listRecent(1)).toEqual([{ ...newer, email }]);
    expect(await store.feedback.findLog(newer.id)).toBe('log line');
  });

  test('replaces a metadata value', async () => {
    await store.metadata.set('dataEpoch', 'first');
    await store.metadata.set('dataEpoch', 'second');

    expect(await store.metadata.get('dataEpoch')).toBe('second');
  });
});
