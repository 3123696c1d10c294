import { createPublicKey, generateKeyPairSync } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import path from 'node:path';
import { generate } from 'selfsigned';

const DAY_MS = 24 * 60 * 60_000;
const CA_LIFETIME_MS = 3650 * DAY_MS;
const SERVER_KEY_FILE_NAME = 'server-key.pem';
const NEXT_SERVER_KEY_FILE_NAME = 'next-server-key.pem';
const DNS_NAME_TYPE = 2;
const IP_ADDRESS_TYPE = 7;

type CertificateOptions = NonNullable<Parameters<typeof generate>[1]>;

interface TlsIdentity {
  cert: string;
  key: string;
}

async function readOrCreateFile(
  filePath: string,
  createText: () => Promise<string> | string,
): Promise<string> {
  if (!existsSync(filePath)) {
    await writeFile(filePath, await createText(), { mode: 0o600 });
  }
  return readFile(filePath, 'utf8');
}

function generatePrivateKeyPem(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

async function createCertificatePem(
  commonName: string,
  privateKey: string,
  options: CertificateOptions,
): Promise<string> {
  const publicKey = createPublicKey(privateKey).export({ type: 'spki', format: 'pem' }).toString();
  const { cert } = await generate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    keyPair: { privateKey, publicKey },
    // Allows for a phone whose clock is behind.
    notBeforeDate: new Date(Date.now() - DAY_MS),
    ...options,
  });
  return cert;
}

/** The stand-in's private CA. Its keys stay in `directory`, so trust and pins survive a restart. */
export class CertificateAuthority {
  private constructor(
    private readonly directory: string,
    private readonly hostname: string,
    private readonly identity: TlsIdentity,
  ) {}

  static async open(directory: string, hostname: string): Promise<CertificateAuthority> {
    const key = await readOrCreateFile(path.join(directory, 'ca-key.pem'), generatePrivateKeyPem);
    const cert = await readOrCreateFile(path.join(directory, 'ca.pem'), () =>
      createCertificatePem('Inkhall development CA', key, {
        notAfterDate: new Date(Date.now() + CA_LIFETIME_MS),
        extensions: [
          { name: 'basicConstraints', cA: true, critical: true },
          { name: 'keyUsage', keyCertSign: true, critical: true },
        ],
      }),
    );
    return new CertificateAuthority(directory, hostname, { cert, key });
  }

  get certificatePem(): string {
    return this.identity.cert;
  }

  issueCertificate(): Promise<TlsIdentity> {
    return this.certifyKeyFile(SERVER_KEY_FILE_NAME);
  }

  /** Returns a certificate for the key that `rotateKey` will switch to. */
  issueNextCertificate(): Promise<TlsIdentity> {
    return this.certifyKeyFile(NEXT_SERVER_KEY_FILE_NAME);
  }

  async rotateKey(): Promise<TlsIdentity> {
    const identity = await this.issueNextCertificate();
    await rename(
      path.join(this.directory, NEXT_SERVER_KEY_FILE_NAME),
      path.join(this.directory, SERVER_KEY_FILE_NAME),
    );
    return identity;
  }

  private async certifyKeyFile(fileName: string): Promise<TlsIdentity> {
    const key = await readOrCreateFile(path.join(this.directory, fileName), generatePrivateKeyPem);
    const hostnames = [...new Set([this.hostname, 'localhost', '127.0.0.1'])];
    const cert = await createCertificatePem(this.hostname, key, {
      ca: this.identity,
      extensions: [
        { name: 'keyUsage', digitalSignature: true, critical: true },
        { name: 'extKeyUsage', serverAuth: true },
        {
          name: 'subjectAltName',
          altNames: hostnames.map(value => ({
            type: isIP(value) ? IP_ADDRESS_TYPE : DNS_NAME_TYPE,
            value,
          })),
        },
      ],
    });
    return { cert, key };
  }
}
