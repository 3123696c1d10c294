import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../hooks/createRequiredContext';
import { parsePreference, type Preference, type Preferences } from './preferences';

export const [PreferencesProvider, usePreferences] =
  createRequiredContext<Preferences>('Preferences');

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const preferences = usePreferences();
  const storedValue = useStore(preferences.store, values => values[preference.key]);
  const value = useMemo(() => parsePreference(preference, storedValue), [preference, storedValue]);
  const setValue = useCallback(
    (nextValue: Value) => preferences.setValue(preference, nextValue),
    [preferences, preference],
  );
  return [value, setValue];
}
