import { X509Certificate, createHash } from 'node:crypto';

/** Returns the base64 SHA-256 hash of the SubjectPublicKeyInfo of the first certificate in `certificatePem`. */
export function getCertificatePin(certificatePem: string): string {
  const { publicKey } = new X509Certificate(certificatePem);
  return createHash('sha256')
    .update(publicKey.export({ type: 'spki', format: 'der' }))
    .digest('base64');
}
