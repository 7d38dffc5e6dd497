import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import {
  isWorkFinished,
  plannedWork,
  workQueue,
  workToReplan,
  type Resource,
} from '@standmark/domain';
import { outageText, outputText } from '@components/plan/planText';
import { ShortList } from '@components/shared/ShortList';
import { Banner } from '@components/shared/Banner';
import { BelowTheFold } from '@components/shared/BelowTheFold';
import { Card, Divided } from '@components/shared/Card';
import { EmptyState } from '@components/shared/EmptyState';
import { dotted, ListRow } from '@components/shared/ListRow';
import { SectionHeading } from '@components/shared/SectionHeading';
import { Text } from '@components/shared/Text';
import { useAfterFirstFrame } from '@hooks/useAfterFirstFrame';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { go } from '@services/navigator';
import { resourceIcons } from '@theme/looks';
import { spacing } from '@theme/tokens';
import { DatesOffer } from './DatesOffer';
import { SortableWork } from './SortableWork';
import { WorkCard } from './WorkCard';

/** On a phone. The rest are drawn just after them. */
const CARDS_IN_VIEW = 4;

/** One resource's work: what it is doing, what waits in line, and what it has finished. */
export function ResourceWork({ resource }: { resource: Resource }) {
  const { t } = useTranslation(['plan', 'resources']);
  const records = useRecords();
  const today = useToday();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const isDrawn = useAfterFirstFrame();
  const { id, name } = resource;
  const { started, waiting } = workQueue(records, id);
  const finished = plannedWork(records, id).filter((work) => isWorkFinished(records, work));
  const stranded = workToReplan(records, resource, today).length;
  return (
    <>
      <Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
        <Card>
          <Divided>
            <ListRow
              icon={resourceIcons[resource.type]}
              title={name}
              subtitle={dotted(
                resource.status === 'active'
                  ? outputText(resource)
                  : t('resources:status.inactive'),
                outageText(resource, today),
              )}
              onPress={() => go.to('Resource', { resourceId: id })}
            />
          </Divided>
        </Card>
        {stranded > 0 && (
          <Banner
            tone="warning"
            message={t('replan.affected', { name, count: stranded })}
            action={{
              label: t('replan.action'),
              onPress: () => go.to('ProposePlan', { replanResourceId: id }),
            }}
          />
        )}
        {started.map((work) => (
          <WorkCard key={work.id} work={work} />
        ))}
        <ShortList items={waiting} first={15}>
          {(shown) => (
            <SortableWork
              data={isDrawn ? shown : shown.slice(0, CARDS_IN_VIEW)}
              scrollableRef={scroller}
            />
          )}
        </ShortList>
        {waiting.length > 1 && (
          <Text variant="caption" style={styles.aside}>
            {t('queue.hint')}
          </Text>
        )}
        {started.length + waiting.length === 0 && (
          <EmptyState
            icon="calendar"
            title={t('queue.empty')}
            hint={t('queue.emptyHint', { name })}
          />
        )}
        {finished.length > 0 && (
          <SectionHeading title={dotted(t('queue.finished'), String(finished.length))} />
        )}
        <BelowTheFold>
          <ShortList items={finished.reverse()} first={2}>
            {(shown) => shown.map((work) => <WorkCard key={work.id} work={work} />)}
          </ShortList>
        </BelowTheFold>
      </Animated.ScrollView>
      <DatesOffer resource={resource} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  aside: { padding: spacing.xs },
});
