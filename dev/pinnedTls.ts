import { X509Certificate, createHash } from 'node:crypto';
import { Agent } from 'node:https';
import { checkServerIdentity, type PeerCertificate } from 'node:tls';
import type { TransportFailure } from '../src/shared/platform/transport';

const PIN_MISMATCH_CODE = 'PIN_MISMATCH';
const CERTIFICATE_ERROR_CODE_PATTERN = /CERT|UNABLE_TO_VERIFY/;

function findPinError(certificate: PeerCertificate, pinnedKeys: string[]): Error | undefined {
  const publicKey = new X509Certificate(certificate.raw).publicKey.export({
    type: 'spki',
    format: 'der',
  });
  const keyHash = createHash('sha256').update(publicKey).digest('base64');
  if (pinnedKeys.length === 0 || pinnedKeys.includes(keyHash)) {
    return undefined;
  }
  return Object.assign(new Error(`keyHash ${keyHash} is not in pinnedKeys`), {
    code: PIN_MISMATCH_CODE,
  });
}

/** Returns an agent that checks, as a phone does, the chain, the host name and then any `pinnedKeys`. */
export function createPinnedAgent(caCertificatePems: string[], pinnedKeys: string[]): Agent {
  return new Agent({
    ca: caCertificatePems,
    // A resumed TLS session would skip checkServerIdentity.
    maxCachedSessions: 0,
    checkServerIdentity: (hostname, certificate) =>
      checkServerIdentity(hostname, certificate) ?? findPinError(certificate, pinnedKeys),
  });
}

export function classifyConnectionError({ code = '' }: { code?: string }): TransportFailure {
  if (code === PIN_MISMATCH_CODE) {
    return 'pinMismatch';
  }
  return CERTIFICATE_ERROR_CODE_PATTERN.test(code) ? 'untrustedCertificate' : 'unreachable';
}
