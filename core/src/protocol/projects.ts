import { z } from 'zod';
import { emailSchema } from './accounts';
import { MAX_PROJECT_NAME_LENGTH, countCodePoints } from './limits';
import { idSchema, revisionSchema, timestampSchema } from './scalars';

export const roleSchema = z.enum(['owner', 'editor', 'viewer']);
export type Role = z.infer<typeof roleSchema>;

/** Returns whether `role` may change items, present and export. */
export function hasWriteAccess(role: Role): boolean {
  return role !== 'viewer';
}

export const projectNameSchema = z
  .string()
  .trim()
  .min(1, 'name is empty')
  .refine(
    name => countCodePoints(name) <= MAX_PROJECT_NAME_LENGTH,
    `name exceeds MAX_PROJECT_NAME_LENGTH ${MAX_PROJECT_NAME_LENGTH}`,
  );

/** A project as one caller sees it: `role` is the caller's. */
export const projectSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  ownerName: z.string(),
  name: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  thumbnailPath: z.string().nullish(),
  deleted: z.boolean(),
  revision: revisionSchema,
  role: roleSchema,
});
export type Project = z.infer<typeof projectSchema>;

export const memberRequestSchema = z.object({
  email: emailSchema,
  role: roleSchema.exclude(['owner']),
});
export type MemberRequest = z.infer<typeof memberRequestSchema>;

export const projectMemberSchema = z.object({
  projectId: idSchema,
  userId: idSchema,
  role: roleSchema,
  displayName: z.string(),
  email: z.string(),
  cursorColor: z.string().nullish(),
});
export type ProjectMember = z.infer<typeof projectMemberSchema>;
