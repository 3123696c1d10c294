import { createAdminProgram } from '@inkhall/server/admin/createAdminProgram';
import type { Variables } from '@inkhall/server/startup/environment';

/** Runs an admin command in this process, and returns its output. */
export async function runAdminCommand(
  variables: Variables,
  commandLine: string,
  input = '',
): Promise<string> {
  const outputs: string[] = [];
  const program = createAdminProgram({
    variables,
    readStandardInput: async () => input,
    printOutput: text => outputs.push(text),
  });
  await program.parseAsync(commandLine.split(' '), { from: 'user' });
  return outputs.join('\n');
}
