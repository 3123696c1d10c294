const MAX_PROCESS_MEMORY_KILOBYTES = 2 * 1024 * 1024;

/** Only Linux enforces this limit, and macOS may refuse to set it. */
const LAUNCH_SCRIPT = `ulimit -d ${MAX_PROCESS_MEMORY_KILOBYTES} 2>/dev/null; exec "$@"`;

type Command = [executable: string, ...commandArguments: string[]];

/**
 * Node cannot set a child's resource limits. This wraps `command` in a shell that sets
 * one and then replaces itself with the command, whose arguments it does not interpret.
 */
export function addMemoryLimit(command: Command): Command {
  return process.platform === 'win32'
    ? command
    : ['/bin/sh', '-c', LAUNCH_SCRIPT, 'sh', ...command];
}
