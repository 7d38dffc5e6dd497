import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  byStart,
  datesFromSequence,
  flagsOf,
  inSequence,
  withEdit,
  workQueue,
  type PlanEdit,
  type Resource,
} from '@standmark/domain';
import { FlagBadges } from '@components/plan/FlagBadges';
import { editPlan, showPlanProblem } from '@components/plan/planEdits';
import { blockNameOf } from '@components/plan/planText';
import { Button } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { Row } from '@components/shared/Layout';
import { Text } from '@components/shared/Text';
import { useAction } from '@hooks/useAction';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { formatPeriod } from '@i18n/format';
import { spacing } from '@theme/tokens';

/** Shows for as long as the resource's sequence disagrees with its dates. */
export function DatesOffer({ resource }: { resource: Resource }) {
  const { t } = useTranslation('plan');
  const records = useRecords();
  const today = useToday();
  const action = useAction();
  const offer = datesFromSequence(records, resource, today);
  if (!offer) return null;

  const preview = withEdit(records, offer);
  const moves = (offer.put ?? []).filter(
    ({ id, start }) => start !== records.get('assignment', id)?.start,
  );
  const apply = (edit: PlanEdit, outcome: 'redated' | 'resequenced') =>
    action.run(() =>
      editPlan(() => ({
        edit,
        message: t(`edited.${outcome}`, { resource: resource.name }),
      })).catch(showPlanProblem),
    );
  const byDate = () => inSequence(records, workQueue(records, resource.id).waiting.sort(byStart));
  return (
    <Card selected title={t('queue.offer')} style={styles.card}>
      <ScrollView tabIndex={0} style={styles.moves} contentContainerStyle={styles.lines}>
        {moves.map((work) => (
          <Row key={work.id} wrap>
            <Text variant="label">{blockNameOf(records, work)}</Text>
            <Text variant="caption">{formatPeriod(work)}</Text>
            <FlagBadges records={preview} flags={flagsOf(preview, work, today)} />
          </Row>
        ))}
      </ScrollView>
      <Row wrap>
        <Button
          grow
          kind="secondary"
          label={t('queue.keepDates')}
          onPress={() => apply(byDate(), 'resequenced')}
        />
        <Button grow label={t('queue.useDates')} onPress={() => apply(offer, 'redated')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  moves: { maxHeight: 84 },
  lines: { gap: spacing.xs },
});
