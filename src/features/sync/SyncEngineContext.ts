import { createRequiredContext } from '../../shared/hooks/createRequiredContext';
import type { SyncEngine } from './types';

export const [SyncEngineProvider, useSyncEngine] = createRequiredContext<SyncEngine>('SyncEngine');
