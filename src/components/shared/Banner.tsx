import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { problemText } from '@hooks/problemText';
import type { IconName } from '@theme/looks';
import { radii, sizes, spacing, tones } from '@theme/tokens';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const icons = {
  info: 'info',
  accent: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
} as const;

interface Props {
  message: string;
  tone?: keyof typeof icons;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  onDismiss?: () => void;
}

/** A message that stays in place. */
export function Banner({ message, tone = 'info', icon = icons[tone], action, onDismiss }: Props) {
  const { t } = useTranslation();
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={18} ink={tone} />
      <Row grow wrap gap="none">
        <Text ink={tone} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <Text variant="strong" ink={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </Row>
      {onDismiss && (
        <IconButton
          kind="quiet"
          icon="x"
          label={t('action.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Row>
  );
}

/** Explains whatever a save or a call has thrown, if anything. */
export function ProblemBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="danger" message={problemText(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.lg, paddingHorizontal: spacing.md },
  // An action goes under the message before it would squeeze it below this width.
  message: { flexGrow: 1, flexBasis: 170, paddingVertical: spacing.md, paddingRight: spacing.sm },
  action: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginRight: -spacing.md },
});
