import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Assessment } from '@standmark/domain';
import { dotted, ListRow } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import { PendingBadge } from '@components/status/StateBadges';
import { formatInstant } from '@i18n/format';
import { verdictLooks } from '@theme/looks';
import { spacing } from '@theme/tokens';

/** The verdict, who gave it and when, and their comment. */
export function VerdictRow({ assessment }: { assessment: Assessment }) {
  const { t } = useTranslation();
  const { id, verdict, byUserName, createdAt, plotCount, comment } = assessment;
  return (
    <View>
      <ListRow
        {...verdictLooks[verdict]}
        title={t(`verdict.${verdict}`)}
        subtitle={dotted(byUserName, formatInstant(createdAt), t('plots', { count: plotCount }))}
        badges={<PendingBadge entity="assessment" id={id} />}
      />
      {comment !== '' && <Text style={styles.comment}>{comment}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ comment: { paddingBottom: spacing.md } });
