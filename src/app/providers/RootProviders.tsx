import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createI18n } from '../../i18n/createI18n';
import { resolveLanguage } from '../../i18n/languages';
import { LoggerProvider, createLogger } from '../../shared/logging/logger';
import { PlatformProvider } from '../../shared/platform/PlatformContext';
import type { PlatformServices } from '../../shared/platform/types';
import { ThemeProvider } from '../../shared/theme/ThemeProvider';
import { InterfaceProviders } from './InterfaceProviders';
import { ServiceProviders } from './ServiceProviders';

interface RootProvidersProps {
  platform: PlatformServices;
  children: ReactNode;
}

/** Until the preferences are read, the theme and the language are the system's. */
export function RootProviders({ platform, children }: RootProvidersProps): ReactElement {
  const [logger] = useState(createLogger);
  const [i18n] = useState(() =>
    createI18n(resolveLanguage('system', platform.getLanguageTags()), logger),
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PlatformProvider value={platform}>
          <LoggerProvider value={logger}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider appearance="system">
                <ServiceProviders>
                  <InterfaceProviders>{children}</InterfaceProviders>
                </ServiceProviders>
              </ThemeProvider>
            </I18nextProvider>
          </LoggerProvider>
        </PlatformProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
