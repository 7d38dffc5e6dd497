import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BlockToPlan, Resource } from '@standmark/domain';
import { editPlan, showPlanProblem } from '@components/plan/planEdits';
import { movedText } from '@components/plan/planText';
import { DragArea } from '@components/plan/timeline/Drag';
import { Timeline } from '@components/plan/timeline/Timeline';
import { useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { spacing } from '@theme/tokens';
import { UnplannedList } from './UnplannedList';

const SIDE_BY_SIDE_FROM = 1100;
const place = ['resourceId', 'start', 'end'] as const;

const move: ComponentProps<typeof Timeline>['onMove'] = (moveIn) =>
  editPlan((records) => {
    const work = moveIn(records);
    const before = records.get('assignment', work?.id);
    if (!work || place.every((field) => work[field] === before?.[field])) return undefined;
    return { edit: { put: [work] }, message: movedText(records, work) };
  }).catch(showPlanProblem);

/** The timeline, with the blocks that are still to be put on it. */
export function PlanDesk({
  resources,
  unplanned,
}: {
  resources: Resource[];
  unplanned: BlockToPlan[];
}) {
  const { t } = useTranslation('plan');
  const records = useRecords();
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  return (
    <DragArea>
      <View style={[styles.desk, isSideBySide && styles.sideBySide]}>
        <Timeline
          records={records}
          resources={resources}
          hint={t('timeline.hint')}
          onMove={move}
          onOpen={(assignmentId) => go.to('Assign', { assignmentId })}
          style={isSideBySide && styles.timeline}
        />
        {unplanned.length > 0 && (
          <UnplannedList
            isDraggable
            blocks={unplanned}
            style={isSideBySide ? styles.beside : styles.below}
          />
        )}
      </View>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  timeline: { flex: 1, alignSelf: 'flex-start', maxHeight: '100%' },
  beside: { width: '27%', minWidth: 272, maxWidth: 360 },
  below: { flex: 1, minHeight: '34%' },
});
