import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { LazyPart } from '@services/lazyPart';
import { colors } from '@theme/tokens';
import { Breakdown } from './ErrorBoundary';

interface Props<Code> {
  part: LazyPart<Code>;
  children: (code: Code) => ReactNode;
}

/** Shows a spinner until a part's code has come, or a way to try again if it could not. */
export function Loaded<Code>({ part, children }: Props<Code>) {
  const { t } = useTranslation();
  const { code, hasFailed } = useStore(part.store);
  useEffect(() => void part.load(), [part]);
  if (code) return children(code);
  if (hasFailed) return <Breakdown hint={t('problem.unreachable')} onRetry={part.load} />;
  return <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
