import { hash, verify } from '@node-rs/argon2';

/** The cost of Argon2id, which is the library's default variant. `memoryCost` is in KiB. */
const ARGON2_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards and terminals encode the same accented letter in different ways. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2_COST);
}

/** Takes as long without a `passwordHash`, so that the response time does not reveal which emails exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
}
