import { useStore } from 'zustand';
import { createRequiredContext } from '../../../shared/hooks/createRequiredContext';
import type { AuthService, AuthState } from '../session/AuthService';

export const [AuthProvider, useAuth] = createRequiredContext<AuthService>('Auth');

export function useAuthState(): AuthState {
  return useStore(useAuth().state);
}
