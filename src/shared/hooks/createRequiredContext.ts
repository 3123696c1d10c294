import { createContext, useContext, type Provider } from 'react';

/** Returns a provider and a hook that throws when no provider is above the calling component. */
export function createRequiredContext<Value>(
  contextName: string,
): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);
  Context.displayName = contextName;

  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`Context ${contextName} has no provider`);
    }
    return value;
  }

  return [Context.Provider, useRequiredValue];
}
