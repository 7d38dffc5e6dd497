import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Fact } from '@components/shared/Badge';
import { Screen, type ScreenProps } from '@components/shared/Screen';
import { Tappable } from '@components/shared/Tappable';
import { useMember } from '@hooks/useRecords';
import { useWhileShowing } from '@hooks/useWhileShowing';
import { go } from '@services/navigator';
import { colors, radii, sizes, spacing } from '@theme/tokens';

function useSyncFact() {
  const { t } = useTranslation();
  const pending = useWhileShowing((state) => state.pending.length);
  const notSent = useWhileShowing((state) => state.notSent.length);
  const isCutOff = useWhileShowing(
    ({ obstacle }) => obstacle === 'offline' || obstacle === 'server',
  );
  if (notSent > 0)
    return {
      label: t('notSentCount', { count: notSent }),
      icon: 'alert-circle',
      tone: 'danger',
    } as const;
  if (pending > 0)
    return {
      label: t('pendingCount', { count: pending }),
      icon: 'upload-cloud',
      tone: 'warning',
    } as const;
  return isCutOff
    ? ({ label: t('offline'), icon: 'cloud-off', tone: 'neutral' } as const)
    : undefined;
}

function SyncPill() {
  const fact = useSyncFact();
  return fact ? (
    <Tappable onPress={() => go.to('Sync')} style={styles.pill}>
      <Fact {...fact} />
    </Tappable>
  ) : null;
}

/** A tab's first screen: the company's name over the title, and anything unsent beside it. */
export function TabScreen({ actions, ...props }: ScreenProps) {
  const { company } = useMember();
  return (
    <Screen
      isRoot
      subtitle={company.name}
      {...props}
      actions={
        <>
          <SyncPill />
          {actions}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
