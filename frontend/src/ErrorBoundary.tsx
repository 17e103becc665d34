import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';

import { queryPersister } from './api/queryPersister';
import { Column, EmptyState } from './components';
import { useTranslation } from './i18n';

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Column fill justify="center">
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        action={{ label: t('errors.crash.restart'), onPress: onRestart }}
      />
    </Column>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  /** Drops the query cache before remounting, in case cached data caused the error. */
  restartApp = async () => {
    await queryPersister.removeClient();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? <CrashScreen onRestart={this.restartApp} /> : this.props.children;
  }
}
