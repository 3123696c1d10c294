import { useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_PREFERENCE, resolveLanguage } from '../../i18n/languages';
import { useLogger } from '../../shared/logging/logger';
import { usePlatform } from '../../shared/platform/PlatformContext';
import { usePreference } from '../../shared/preferences/usePreference';
import { APPEARANCE_PREFERENCE } from '../../shared/theme/appearance';
import { ThemeProvider } from '../../shared/theme/ThemeProvider';
import { ModalQueueProvider, createModalQueue } from '../../shared/ui/modalQueue';
import { ToastHost } from '../../shared/ui/ToastHost';
import { ToastsProvider, createToasts } from '../../shared/ui/toasts';
import { ErrorBoundary } from '../components/ErrorBoundary';

function useLanguagePreference(): void {
  const { i18n } = useTranslation();
  const logger = useLogger();
  const [languageSetting] = usePreference(LANGUAGE_PREFERENCE);
  const language = resolveLanguage(languageSetting, usePlatform().getLanguageTags());

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n
        .changeLanguage(language)
        .catch((error: unknown) =>
          logger.logError(`Changing to language ${language} failed`, error),
        );
    }
  }, [i18n, language, logger]);
}

/** Applies the user's appearance and language, and hosts modals, toasts and the error boundary. */
export function InterfaceProviders({ children }: PropsWithChildren): ReactElement {
  const logger = useLogger();
  const [appearance] = usePreference(APPEARANCE_PREFERENCE);
  const [modalQueue] = useState(createModalQueue);
  const [toasts] = useState(createToasts);
  useLanguagePreference();

  return (
    <ThemeProvider appearance={appearance}>
      <ModalQueueProvider value={modalQueue}>
        <ToastsProvider value={toasts}>
          <ErrorBoundary logger={logger}>{children}</ErrorBoundary>
          <ToastHost edge="bottom" />
        </ToastsProvider>
      </ModalQueueProvider>
    </ThemeProvider>
  );
}
