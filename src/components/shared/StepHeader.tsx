import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@theme/tokens';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

/** Where a step flow stands. `current` counts from 0. */
export function StepHeader({ steps, current }: { steps: string[]; current: number }) {
  const { t } = useTranslation();
  return (
    <Card
      title={steps[current]}
      aside={<Text variant="caption">{t('step', { step: current + 1, steps: steps.length })}</Text>}
    >
      <Row gap="xs">
        {steps.map((step, index) => (
          <View key={step} style={[styles.segment, index <= current && styles.reached]} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accent },
});
