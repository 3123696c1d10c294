import type { Variables } from '../startup/environment';
import type { Store } from '../store/types';

/** The dependencies of every admin command. */
export interface AdminContext {
  store: Store;
  variables: Variables;
  readStandardInput(): Promise<string>;
}

/** Turns a function that returns its output into a commander action. */
export type BindAction = <Arguments extends unknown[]>(
  runCommand: (context: AdminContext, ...commandArguments: Arguments) => Promise<string>,
) => (...commandArguments: Arguments) => Promise<void>;
