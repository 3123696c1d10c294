import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../hooks/createRequiredContext';

export interface Toast {
  message: string;
  /** Adds the green check mark. */
  isSuccess?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The distance from the bottom of the window that a toast leaves free for controls. */
  bottomOffset: number;
}

/** Shows one toast at a time; a new one replaces the current one. */
export interface Toasts {
  state: StoreApi<ToastState>;
  showToast(toast: Toast): void;
  /** Hides `toast` if it is still the current one. */
  hideToast(toast: Toast): void;
}

export function createToasts(): Toasts {
  const state = createStore<ToastState>(() => ({ toast: null, bottomOffset: 0 }));
  return {
    state,
    showToast(toast) {
      state.setState({ toast });
      AccessibilityInfo.announceForAccessibility(toast.message);
    },
    hideToast(toast) {
      if (state.getState().toast === toast) {
        state.setState({ toast: null });
      }
    },
  };
}

export const [ToastsProvider, useToasts] = createRequiredContext<Toasts>('Toasts');

/** Keeps toasts above `bottomOffset`, measured from the bottom of the window, while the caller is mounted. */
export function useToastOffset(bottomOffset: number): void {
  const { state } = useToasts();
  useEffect(() => {
    state.setState({ bottomOffset });
    return () => state.setState({ bottomOffset: 0 });
  }, [state, bottomOffset]);
}
