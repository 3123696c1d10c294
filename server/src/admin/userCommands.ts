import { randomInt } from 'node:crypto';
import { loginRequestSchema } from '@inkhall/core/protocol/accounts';
import { Option, type Command } from 'commander';
import { hashPassword } from '../auth/passwords';
import { UsageError } from '../startup/lifecycle';
import { createUser } from '../users/createUser';
import { displayNameSchema, storableEmailSchema } from '../users/userSchemas';
import { parseArgument, requireUser } from './arguments';
import { formatTable } from './formatting';
import type { AdminContext, BindAction } from './types';

const MIN_PASSWORD_LENGTH = 12;
/** Lower-case letters that are not mistaken for digits, because the password is typed on a phone. */
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz';
const PASSWORD_TEMPLATE = 'xxxx-xxxx-xxxx-xxxx';

const passwordSchema = loginRequestSchema.shape.password.min(MIN_PASSWORD_LENGTH);

interface PasswordOptions {
  passwordStdin?: boolean;
  ssoOnly?: boolean;
}

async function choosePassword(context: AdminContext, options: PasswordOptions): Promise<string> {
  if (options.passwordStdin) {
    const input = await context.readStandardInput();
    return parseArgument('password', passwordSchema, input.replace(/\r?\n$/, ''));
  }
  return PASSWORD_TEMPLATE.replaceAll(
    'x',
    () => PASSWORD_ALPHABET[randomInt(PASSWORD_ALPHABET.length)],
  );
}

function describePassword(password: string | null, options: PasswordOptions): string {
  return password === null || options.passwordStdin ? '' : `\nPassword: ${password}`;
}

async function addUser(
  context: AdminContext,
  email: string,
  displayName: string,
  options: PasswordOptions,
): Promise<string> {
  const password = options.ssoOnly ? null : await choosePassword(context, options);
  const user = await createUser(context.store.users, {
    email: parseArgument('email', storableEmailSchema, email),
    displayName: parseArgument('display-name', displayNameSchema, displayName),
    passwordHash: password && (await hashPassword(password)),
  });
  if (!user) {
    throw new UsageError(`A user with the email ${email} already exists`);
  }
  return `Created ${user.email}${describePassword(password, options)}`;
}

async function listUsers({ store }: AdminContext): Promise<string> {
  const rows = (await store.users.listAll()).map(user => [
    user.email,
    user.isDisabled ? 'disabled' : 'active',
    user.passwordHash ? 'set' : 'none',
    user.ssoSubject ? 'linked' : 'none',
    user.displayName,
  ]);
  return formatTable(['EMAIL', 'STATE', 'PASSWORD', 'SSO', 'NAME'], rows);
}

async function disableUser({ store }: AdminContext, email: string): Promise<string> {
  const user = await requireUser(store, email);
  await store.users.update(user.id, { isDisabled: true });
  await store.sessions.deleteByUser(user.id);
  return `Disabled ${user.email} and ended their sessions`;
}

async function enableUser({ store }: AdminContext, email: string): Promise<string> {
  const user = await requireUser(store, email);
  await store.users.update(user.id, { isDisabled: false });
  return `Enabled ${user.email}`;
}

async function resetPassword(
  context: AdminContext,
  email: string,
  options: PasswordOptions,
): Promise<string> {
  const { store } = context;
  const user = await requireUser(store, email);
  const password = await choosePassword(context, options);
  await store.users.update(user.id, { passwordHash: await hashPassword(password) });
  await store.sessions.deleteByUser(user.id);
  return `Reset the password of ${user.email} and ended their sessions${describePassword(password, options)}`;
}

async function linkSsoIdentity(
  { store }: AdminContext,
  email: string,
  issuer: string,
  subject: string,
): Promise<string> {
  const user = await requireUser(store, email);
  const linkedUser = await store.users.findBySsoIdentity(issuer, subject);
  if (linkedUser) {
    throw new UsageError(`Subject ${subject} is already linked to ${linkedUser.email}`);
  }
  await store.users.update(user.id, { ssoIssuer: issuer, ssoSubject: subject });
  return `Linked ${user.email}`;
}

async function unlinkSsoIdentity({ store }: AdminContext, email: string): Promise<string> {
  const user = await requireUser(store, email);
  await store.users.update(user.id, { ssoIssuer: null, ssoSubject: null });
  await store.sessions.deleteByUser(user.id);
  return `Unlinked ${user.email} and ended their sessions`;
}

export function addUserCommands(program: Command, bindAction: BindAction): void {
  const user = program.command('user').description('manage accounts');
  const passwordOption = new Option('--password-stdin', 'read the password from standard input');

  user
    .command('create <email> <display-name>')
    .description('create an account and print its generated password')
    .addOption(passwordOption)
    .addOption(new Option('--sso-only', 'set no password').conflicts('passwordStdin'))
    .action(bindAction(addUser));
  user.command('list').description('list all accounts').action(bindAction(listUsers));
  user
    .command('disable <email>')
    .description('block sign-in, and end sessions and sockets')
    .action(bindAction(disableUser));
  user.command('enable <email>').description('allow sign-in again').action(bindAction(enableUser));
  user
    .command('reset-password <email>')
    .description('print a new generated password, and end sessions and sockets')
    .addOption(passwordOption)
    .action(bindAction(resetPassword));
  user
    .command('link-sso <email> <issuer> <subject>')
    .description('link an identity whose provider does not verify emails')
    .action(bindAction(linkSsoIdentity));
  user
    .command('unlink-sso <email>')
    .description('let the next single sign-on link the account by its verified email')
    .action(bindAction(unlinkSsoIdentity));
}
