import { createRequiredContext } from '../hooks/createRequiredContext';
import type { PlatformServices } from './types';

export const [PlatformProvider, usePlatform] = createRequiredContext<PlatformServices>('Platform');
