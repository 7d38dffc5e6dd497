import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@theme/looks';
import { spacing } from '@theme/tokens';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ComponentProps<typeof Button>;
}

export function EmptyState({ icon, title, hint, action }: Props) {
  return (
    <Column style={styles.frame}>
      <IconDisc icon={icon} size={64} />
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text ink="secondary" style={styles.centred}>
          {hint}
        </Text>
      )}
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  centred: { textAlign: 'center', maxWidth: 360 },
});
