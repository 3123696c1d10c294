import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Logger } from '../../shared/logging/logger';
import { Screen } from '../../shared/ui/Screen';
import { StatusView } from '../../shared/ui/StatusView';

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a screen that threw while rendering. The way back mounts the navigation anew. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.logger.logError('Rendering failed', error);
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusView
        icon="error"
        tone="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}
