import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createI18n } from '../../src/i18n/createI18n';
import { createQueryClient } from '../../src/shared/api/queryClient';
import { LoggerProvider, createLogger } from '../../src/shared/logging/logger';
import { DeviceStateProvider } from '../../src/shared/platform/deviceState';
import { PreferencesProvider } from '../../src/shared/preferences/usePreference';
import { ModalQueueProvider, createModalQueue } from '../../src/shared/ui/modalQueue';
import { ToastHost } from '../../src/shared/ui/ToastHost';
import { ToastsProvider, createToasts } from '../../src/shared/ui/toasts';

/** Renders `element` without the rest of the app, in English and the light theme. */
export function renderWithProviders(
  element,
  { preferences = null, deviceState = null, toasts = createToasts() } = {},
) {
  const logger = createLogger();
  const i18n = createI18n('en', logger);
  const queryClient = createQueryClient(logger);
  const modalQueue = createModalQueue();

  function Providers({ children }) {
    return (
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <LoggerProvider value={logger}>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <PreferencesProvider value={preferences}>
                <DeviceStateProvider value={deviceState}>
                  <ModalQueueProvider value={modalQueue}>
                    <ToastsProvider value={toasts}>
                      {children}
                      <ToastHost edge="bottom" />
                    </ToastsProvider>
                  </ModalQueueProvider>
                </DeviceStateProvider>
              </PreferencesProvider>
            </QueryClientProvider>
          </I18nextProvider>
        </LoggerProvider>
      </SafeAreaInsetsContext>
    );
  }

  render(element, { wrapper: Providers });
}
