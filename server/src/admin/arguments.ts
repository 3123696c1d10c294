import { idSchema } from '@inkhall/core/protocol/scalars';
import type { z } from 'zod';
import { UsageError } from '../startup/lifecycle';
import type { ProjectRecord, Store, UserRecord } from '../store/types';
import { storableEmailSchema } from '../users/userSchemas';

export function parseArgument<Value>(name: string, schema: z.ZodType<Value>, text: string): Value {
  const { data, error } = schema.safeParse(text);
  if (error) {
    throw new UsageError(`${name}: ${error.issues[0].message}`);
  }
  return data;
}

export async function requireUser(store: Store, email: string): Promise<UserRecord> {
  const user = await store.users.findByEmail(parseArgument('email', storableEmailSchema, email));
  if (!user) {
    throw new UsageError(`No user has the email ${email}`);
  }
  return user;
}

export async function requireActiveUser(store: Store, email: string): Promise<UserRecord> {
  const user = await requireUser(store, email);
  if (user.isDisabled) {
    throw new UsageError(`User ${user.email} is disabled`);
  }
  return user;
}

export async function requireProject(store: Store, projectId: string): Promise<ProjectRecord> {
  const project = await store.projects.findById(parseArgument('project-id', idSchema, projectId));
  if (!project) {
    throw new UsageError(`No project has the id ${projectId}`);
  }
  return project;
}
