import { X509Certificate, createPrivateKey } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import type { HttpOptions } from '../buildServer';
import { applySetting, type Environment } from './environment';
import { UsageError } from './lifecycle';
import { computePin, type PinSettings } from './pins';

/** The pinning library of iOS refuses every other key. */
const PINNABLE_KEY_TYPES = ['rsa 2048', 'rsa 3072', 'rsa 4096', 'ec prime256v1', 'ec secp384r1'];

interface TlsSettings {
  tls: HttpOptions['tls'];
  pins: PinSettings;
}

async function readCertificate(filePath: string, publicUrl: string): Promise<string> {
  const pem = await readFile(filePath, 'utf8');
  const certificate = new X509Certificate(pem);

  const hostname = new URL(publicUrl).hostname.replace(/^\[|]$/g, '');
  if (!(isIP(hostname) ? certificate.checkIP(hostname) : certificate.checkHost(hostname))) {
    throw new Error(`Certificate is not valid for ${hostname}, the host of PUBLIC_URL`);
  }
  const { asymmetricKeyType, asymmetricKeyDetails: details } = certificate.publicKey;
  const keyType =
    `${asymmetricKeyType} ${details?.modulusLength ?? details?.namedCurve ?? ''}`.trim();
  if (!PINNABLE_KEY_TYPES.includes(keyType)) {
    throw new Error(`Key type is ${keyType}, expected one of ${PINNABLE_KEY_TYPES.join(', ')}`);
  }
  return pem;
}

async function readPrivateKey(filePath: string, certificatePem: string): Promise<string> {
  const pem = await readFile(filePath, 'utf8');
  if (!new X509Certificate(certificatePem).checkPrivateKey(createPrivateKey(pem))) {
    throw new Error('Key does not belong to TLS_CERT_FILE');
  }
  return pem;
}

function getPinSettings(environment: Environment, certificatePem: string | undefined): PinSettings {
  const certificatePin = certificatePem ? computePin(certificatePem) : null;
  const pinnedKeys = [...new Set([certificatePin, ...environment.EXTRA_PINS])].filter(
    pin => pin !== null,
  );
  if (pinnedKeys.length === 0) {
    throw new UsageError(
      "TLS_CERT_FILE: Required, unless EXTRA_PINS holds the pin of a reverse proxy's key",
    );
  }
  return { certificatePin, pinnedKeys, confirmedPin: environment.CONFIRMED_PIN };
}

/** The server terminates TLS when it has the key, and otherwise requires a trusted proxy to do so. */
export async function readTlsSettings(environment: Environment): Promise<TlsSettings> {
  const { PUBLIC_URL, TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES } = environment;
  const cert =
    TLS_CERT_FILE &&
    (await applySetting('TLS_CERT_FILE', () => readCertificate(TLS_CERT_FILE, PUBLIC_URL)));
  const pins = getPinSettings(environment, cert);

  if (!TLS_KEY_FILE) {
    if (TRUSTED_PROXIES.length === 0) {
      throw new UsageError('TLS_KEY_FILE: Required, unless TRUSTED_PROXIES names a reverse proxy');
    }
    return { tls: null, pins };
  }
  if (!cert) {
    throw new UsageError('TLS_CERT_FILE: Required with TLS_KEY_FILE');
  }
  const key = await applySetting('TLS_KEY_FILE', () => readPrivateKey(TLS_KEY_FILE, cert));
  return { tls: { cert, key }, pins };
}
