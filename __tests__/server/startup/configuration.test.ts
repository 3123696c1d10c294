import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readConfiguration } from '@inkhall/server/startup/configuration';
import { environmentSchema } from '@inkhall/server/startup/environment';
import {
  assertKeyIsPublished,
  computePin,
  recordPublishedPins,
} from '@inkhall/server/startup/pins';
import { generate } from 'selfsigned';
import { createMemoryStore } from '../../../dev/server/memoryStore/createMemoryStore';
import { createDeployment } from '../../../dev/server/productionProcess';

const OLD_PIN = `${'A'.repeat(43)}=`;
const NEW_PIN = `${'B'.repeat(43)}=`;
const BEHIND_PROXY = { TLS_KEY_FILE: '', TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8', HOST: '' };
const OIDC = {
  OIDC_ISSUER_URL: 'https://login.example.com',
  OIDC_CLIENT_ID: 'id',
  OIDC_CLIENT_SECRET: 'secret',
};

describe('settings', () => {
  let deployment;
  beforeAll(async () => {
    deployment = await createDeployment('postgres://localhost/inkhall');
  });
  afterAll(() => deployment.removeFiles());

  const readWith = overrides => readConfiguration({ ...deployment.variables, ...overrides });

  test.each([
    ['DATABASE_URL', { DATABASE_URL: '' }],
    ['DATABASE_URL', { DATABASE_URL: 'mysql://localhost/inkhall' }],
    ['PUBLIC_URL', { PUBLIC_URL: 'http://localhost' }],
    ['PUBLIC_URL', { PUBLIC_URL: 'localhost' }],
    ['PUBLIC_URL', { PUBLIC_URL: 'https://localhost/?team=1' }],
    ['PORT', { PORT: '70000' }],
    ['ASSET_DIR', { ASSET_DIR: '/dev/null/assets' }],
    ['TLS_CERT_FILE', { TLS_CERT_FILE: 'missing.pem' }],
    ['TLS_CERT_FILE', { PUBLIC_URL: 'https://other.example.com' }],
    ['TLS_CERT_FILE', { TLS_CERT_FILE: '', EXTRA_PINS: OLD_PIN }],
    ['TLS_CERT_FILE', { ...BEHIND_PROXY, TLS_CERT_FILE: '' }],
    ['TLS_KEY_FILE', { TLS_KEY_FILE: '' }],
    ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
    ['EXTRA_PINS', { EXTRA_PINS: `${OLD_PIN},sha256/abc` }],
    ['ACCESS_TOKEN_MINUTES', { ACCESS_TOKEN_MINUTES: '1' }],
    ['OIDC_CLIENT_SECRET', { ...OIDC, OIDC_CLIENT_SECRET: '' }],
    ['OIDC_ISSUER_URL', { ...OIDC, OIDC_ISSUER_URL: 'http://login.example.com' }],
  ])('names %s for %j', async (settingName, overrides) => {
    await expect(readWith(overrides)).rejects.toThrow(new RegExp(`^${settingName}: `));
  });

  test('refuses a key that belongs to another certificate', async () => {
    const TLS_KEY_FILE = path.join(deployment.directory, 'ca-key.pem');

    await expect(readWith({ TLS_KEY_FILE })).rejects.toThrow('TLS_KEY_FILE: Key does not belong');
  });

  test('refuses a key type that iOS cannot pin', async () => {
    const TLS_CERT_FILE = path.join(deployment.directory, 'p521.pem');
    const { cert } = await generate([{ name: 'commonName', value: 'localhost' }], {
      keyType: 'ec',
      curve: 'P-521',
    });
    await writeFile(TLS_CERT_FILE, cert);

    await expect(readWith({ TLS_CERT_FILE })).rejects.toThrow(
      'TLS_CERT_FILE: Key type is ec secp521r1',
    );
  });

  test('normalises PUBLIC_URL', async () => {
    const { settings } = await readWith({ PUBLIC_URL: 'https://LOCALHOST:443/tools/board/' });

    expect(settings.publicUrl).toBe('https://localhost/tools/board');
  });

  test("publishes the certificate's pin and each extra pin once", async () => {
    const keyPin = computePin(await readFile(deployment.variables.TLS_KEY_FILE, 'utf8'));

    const { settings } = await readWith({ EXTRA_PINS: `${NEW_PIN}, ${keyPin}` });

    expect(settings.pinnedKeys).toEqual([keyPin, NEW_PIN]);
  });

  test('serves plain HTTP on loopback only behind a proxy', async () => {
    expect(await readWith(BEHIND_PROXY)).toMatchObject({
      address: { host: '127.0.0.1' },
      httpOptions: { tls: null, trustedProxies: ['127.0.0.1', '10.0.0.0/8'] },
    });
  });

  test('offers single sign-on without account creation by default', async () => {
    expect((await readWith(OIDC)).settings.singleSignOn.canCreateAccounts).toBe(false);
  });

  test('are all described in .env.example', async () => {
    const example = await readFile(path.join(__dirname, '../../../.env.example'), 'utf8');

    const names = Array.from(example.matchAll(/^#?([A-Z_]+)=/gm), match => match[1]);

    expect(names.sort()).toEqual(Object.keys(environmentSchema.shape).sort());
  });
});

describe('key check', () => {
  async function checkKey(publishedPinLists, pins) {
    const { metadata } = createMemoryStore();
    for (const publishedPins of publishedPinLists) {
      await recordPublishedPins(metadata, publishedPins);
    }
    return assertKeyIsPublished(metadata, {
      certificatePin: NEW_PIN,
      pinnedKeys: [NEW_PIN],
      ...pins,
    });
  }

  test.each([
    ['the first start', [], {}],
    ['a key that was published in advance', [[OLD_PIN, NEW_PIN]], {}],
    ['a confirmed key', [[OLD_PIN]], { confirmedPin: NEW_PIN }],
    [
      "a proxy's pins that include a published one",
      [[OLD_PIN]],
      { certificatePin: null, pinnedKeys: [NEW_PIN, OLD_PIN] },
    ],
  ])('accepts %s', async (_description, publishedPinLists, pins) => {
    await expect(checkKey(publishedPinLists, pins)).resolves.toBeUndefined();
  });

  test.each([
    ['a key that was never published', [[OLD_PIN]], {}],
    ['a key that was withdrawn', [[OLD_PIN, NEW_PIN], [OLD_PIN]], {}],
    ['a new key with the old one as an extra pin', [[OLD_PIN]], { pinnedKeys: [NEW_PIN, OLD_PIN] }],
    ['the confirmation of another key', [[OLD_PIN]], { confirmedPin: OLD_PIN }],
    ["a proxy's pins that are all new", [[OLD_PIN]], { certificatePin: null }],
  ])(
    'refuses %s, and says how to publish or confirm it',
    async (_description, publishedPinLists, pins) => {
      const instructions = new RegExp(
        `add ${NEW_PIN} to EXTRA_PINS.*CONFIRMED_PIN=${NEW_PIN}`,
        's',
      );

      await expect(checkKey(publishedPinLists, pins)).rejects.toThrow(instructions);
    },
  );
});
