import type { Command } from 'commander';
import { requireActiveUser, requireProject } from './arguments';
import { formatTable } from './formatting';
import type { AdminContext, BindAction } from './types';

async function listProjects(
  { store }: AdminContext,
  options: { deleted?: boolean },
): Promise<string> {
  const emailsByUserId = new Map((await store.users.listAll()).map(user => [user.id, user.email]));
  const rows = (await store.projects.listAll())
    .filter(project => project.deleted || !options.deleted)
    .map(project => [
      project.id,
      project.deleted ? 'deleted' : 'active',
      project.updatedAt,
      emailsByUserId.get(project.ownerId) ?? project.ownerName,
      project.name,
    ]);
  return formatTable(['ID', 'STATE', 'EDITED', 'OWNER', 'NAME'], rows);
}

async function restoreProject({ store }: AdminContext, projectId: string): Promise<string> {
  const project = await requireProject(store, projectId);
  if (!project.deleted) {
    return `Project ${project.id} is not deleted`;
  }
  await store.projects.update(project.id, { deleted: false });
  return `Restored project ${project.id}`;
}

async function transferProject(
  { store }: AdminContext,
  projectId: string,
  email: string,
): Promise<string> {
  const project = await requireProject(store, projectId);
  const user = await requireActiveUser(store, email);
  await store.projects.setOwner(project.id, user.id, 'editor');
  return `Transferred project ${project.id} to ${user.email}`;
}

export function addProjectCommands(program: Command, bindAction: BindAction): void {
  const project = program.command('project').description('list, restore and transfer projects');

  project
    .command('list')
    .description('list all projects')
    .option('--deleted', 'list only deleted projects')
    .action(bindAction(listProjects));
  project
    .command('restore <project-id>')
    .description('undo the deletion of a project')
    .action(bindAction(restoreProject));
  project
    .command('transfer <project-id> <email>')
    .description('change the owner; the previous owner becomes an editor')
    .action(bindAction(transferProject));
}
