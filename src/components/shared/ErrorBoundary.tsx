import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';

export function Breakdown({ hint, onRetry }: { hint?: string; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.frame}>
      <EmptyState
        bare
        icon="alert-triangle"
        title={t('problem.crashed')}
        hint={hint ?? t('problem.crashedHint')}
        action={{ label: t('action.retry'), onPress: onRetry }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <Breakdown onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center' },
});
