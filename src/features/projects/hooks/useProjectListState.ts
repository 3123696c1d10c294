import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import type { ProjectListState } from '../../sync/types';

/**
 * Returns the stored project list. Every edit changes it, so a screen that is covered
 * by the Workspace does not subscribe.
 */
export function useProjectListState(): ProjectListState {
  const { subscribe, getState } = useSyncEngine().projectList;
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? subscribe : () => noop, getState);
}
