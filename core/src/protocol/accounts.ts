import { z } from 'zod';
import { idSchema, timestampSchema } from './scalars';

export const SSO_REDIRECT_URL = 'inkhall://sso';

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 1_024;

/** Normalises case and surrounding spaces. The pattern allows intranet domains without a dot. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: z.regexes.unicodeEmail }));

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  cursorColor: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().nullish() });

export const ssoTokenRequestSchema = z.object({ code: z.string(), codeVerifier: z.string() });

export const tokenResponseSchema = z.object({
  accessToken: z.string().min(1),
  expiresAt: timestampSchema,
  user: userSchema,
  refreshToken: z.string().nullish(),
});
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
