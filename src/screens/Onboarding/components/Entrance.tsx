import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@components/shared/Card';
import { Column } from '@components/shared/Layout';
import { Logo } from '@components/shared/Logo';
import { Text } from '@components/shared/Text';
import { usePageTitle } from '@hooks/usePageTitle';
import { spacing } from '@theme/tokens';

/** The logo over a white sheet: the frame of all that comes before the tabs. */
export function Entrance({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <ScrollView
      contentContainerStyle={[
        styles.page,
        { paddingTop: top + spacing.xl, paddingBottom: bottom + spacing.xl },
      ]}
    >
      <Column gap="sm" style={styles.brand}>
        <Logo size={80} />
        <Text variant="title" role="heading">
          {t('common:appName')}
        </Text>
        <Text style={styles.tagline}>{t('tagline')}</Text>
      </Column>
      <Card style={styles.sheet}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {children}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  brand: { alignItems: 'center' },
  tagline: { textAlign: 'center', maxWidth: 220 },
  sheet: { width: '100%', maxWidth: 440, padding: spacing.xl, gap: spacing.lg },
});
