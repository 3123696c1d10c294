import { memberRequestSchema } from '@inkhall/core/protocol/projects';
import type { Command } from 'commander';
import { UsageError } from '../startup/lifecycle';
import type { ProjectRecord, UserRecord } from '../store/types';
import { parseArgument, requireActiveUser, requireProject, requireUser } from './arguments';
import { formatTable } from './formatting';
import type { AdminContext, BindAction } from './types';

function assertNotOwner(project: ProjectRecord, user: UserRecord): void {
  if (user.id === project.ownerId) {
    throw new UsageError(`${user.email} owns the project; use "project transfer" first`);
  }
}

async function listMembers({ store }: AdminContext, projectId: string): Promise<string> {
  const project = await requireProject(store, projectId);
  const members = await store.members.listByProject(project.id);
  const rows = members.map(({ email, role, displayName }) => [email, role, displayName]);
  return formatTable(['EMAIL', 'ROLE', 'NAME'], rows);
}

async function setMember(
  { store }: AdminContext,
  projectId: string,
  email: string,
  roleName: string,
): Promise<string> {
  const role = parseArgument('role', memberRequestSchema.shape.role, roleName);
  const project = await requireProject(store, projectId);
  const user = await requireActiveUser(store, email);
  assertNotOwner(project, user);
  await store.members.upsert({ projectId: project.id, userId: user.id, role });
  return `Set ${user.email} as ${role} of project ${project.id}`;
}

async function removeMember(
  { store }: AdminContext,
  projectId: string,
  email: string,
): Promise<string> {
  const project = await requireProject(store, projectId);
  const user = await requireUser(store, email);
  assertNotOwner(project, user);
  const members = await store.members.listByProject(project.id);
  if (!members.some(member => member.userId === user.id)) {
    return `${user.email} is not a member of project ${project.id}`;
  }
  await store.members.delete(project.id, user.id);
  return `Removed ${user.email} from project ${project.id}`;
}

export function addMemberCommands(program: Command, bindAction: BindAction): void {
  const member = program.command('member').description('manage the members of a project');

  member.command('list <project-id>').description('list members').action(bindAction(listMembers));
  member
    .command('set <project-id> <email> <role>')
    .description('add a member or change their role, to editor or viewer')
    .action(bindAction(setMember));
  member
    .command('remove <project-id> <email>')
    .description('remove a member')
    .action(bindAction(removeMember));
}
