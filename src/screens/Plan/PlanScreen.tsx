import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isWorkFinished, plannedWork, unplannedBlocks } from '@standmark/domain';
import { PlanNotice } from '@components/plan/PlanNotice';
import { byUrgency } from '@components/plan/planText';
import { Button } from '@components/shared/Button';
import { EmptyState } from '@components/shared/EmptyState';
import { TabScreen } from '@components/status/TabScreen';
import { useIsWide } from '@hooks/useIsWide';
import { useKept } from '@hooks/useKept';
import { useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { PlanList, UNPLANNED } from './components/PlanList';
import { useResources } from './hooks/useResources';

export function PlanScreen() {
  const { t } = useTranslation(['plan', 'resources', 'common']);
  const records = useRecords();
  const isWide = useIsWide();
  const [pill, setPill] = useKept<string>('plan:pill');
  const all = useResources();
  // An inactive resource stays in view for as long as it has work to hand over.
  const resources = useMemo(
    () =>
      all.filter(
        ({ id, status }) =>
          status === 'active' ||
          plannedWork(records, id).some((work) => !isWorkFinished(records, work)),
      ),
    [all, records],
  );
  const unplanned = useMemo(() => unplannedBlocks(records).sort(byUrgency), [records]);

  if (resources.length === 0) {
    return (
      <TabScreen title={t('common:tab.Plan')} fullWidth>
        <EmptyState
          icon="truck"
          title={t('resources:empty')}
          hint={t('resources:emptyHint')}
          action={{ icon: 'plus', label: t('resources:add'), onPress: () => go.to('Resource') }}
        />
      </TabScreen>
    );
  }

  const listed =
    pill === UNPLANNED && !isWide
      ? undefined
      : (resources.find(({ id }) => id === pill) ?? resources[0]);
  return (
    <TabScreen
      title={t('common:tab.Plan')}
      fullWidth
      scroll={false}
      footer={
        <>
          <PlanNotice />
          <Button
            icon="plus"
            label={t('assign.title')}
            onPress={() => go.to('Assign', listed && { resourceId: listed.id })}
          />
        </>
      }
    >
      <PlanList resources={resources} unplanned={unplanned} resource={listed} onChoose={setPill} />
    </TabScreen>
  );
}
