import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** Returns the base64url SHA-256 of `token`: its stored form, and also the PKCE S256 transform. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
