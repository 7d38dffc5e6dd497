import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { datesFromSequence, isWorkFinished, plannedWork, unplannedBlocks } from '@standmark/domain';
import { PillTabs } from '@components/plan/PillTabs';
import { PlanNotice } from '@components/plan/PlanNotice';
import { byUrgency } from '@components/plan/planText';
import { TIMELINE_FROM } from '@components/plan/timeline/layout';
import { Button } from '@components/shared/Button';
import { Row } from '@components/shared/Layout';
import { TabScreen } from '@components/status/TabScreen';
import { useIsWide } from '@hooks/useIsWide';
import { useKept } from '@hooks/useKept';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { useUnchanged } from '@hooks/useUnchanged';
import { go } from '@services/navigator';
import { NoResources } from './components/NoResources';
import { PlanDesk } from './components/PlanDesk';
import { PlanList, UNPLANNED } from './components/PlanList';
import { useResources } from './hooks/useResources';

const views = ['list', 'timeline'] as const;

export function PlanScreen() {
  const { t } = useTranslation(['plan', 'common']);
  const records = useRecords();
  const today = useToday();
  const isWide = useIsWide();
  const hasRoom = useWindowDimensions().width >= TIMELINE_FROM;
  const [view = 'timeline', setView] = useKept<(typeof views)[number]>('plan:view');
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
  const unplanned = useUnchanged(
    useMemo(() => unplannedBlocks(records).sort(byUrgency), [records]),
  );

  if (resources.length === 0) {
    return (
      <TabScreen title={t('common:tab.Plan')} fullWidth>
        <NoResources />
      </TabScreen>
    );
  }

  const listed =
    pill === UNPLANNED && !isWide
      ? undefined
      : (resources.find(({ id }) => id === pill) ?? resources[0]);
  const isTimeline = hasRoom && view === 'timeline';
  // A phone has no room for the buttons as well as for new dates that await an answer.
  const isDeciding = !hasRoom && listed && datesFromSequence(records, listed, today);
  const buttons = (
    <Row>
      <Button
        grow={!hasRoom}
        kind="secondary"
        icon="plus"
        label={t('assign.title')}
        onPress={() => go.to('Assign', listed && !isTimeline ? { resourceId: listed.id } : {})}
      />
      <Button
        grow={!hasRoom}
        icon="zap"
        label={t('propose.title')}
        onPress={() => go.to('ProposePlan')}
      />
    </Row>
  );
  return (
    <TabScreen
      title={t('common:tab.Plan')}
      fullWidth
      scroll={false}
      actions={
        hasRoom && (
          <>
            <PillTabs
              look="switch"
              label={t('view.label')}
              options={views.map((value) => ({ value, label: t(`view.${value}`) }))}
              chosen={view}
              onChoose={setView}
            />
            {buttons}
          </>
        )
      }
      footer={
        <>
          <PlanNotice />
          {!hasRoom && !isDeciding && buttons}
        </>
      }
    >
      {isTimeline ? (
        <PlanDesk resources={resources} unplanned={unplanned} />
      ) : (
        <PlanList
          resources={resources}
          unplanned={unplanned}
          resource={listed}
          onChoose={setPill}
        />
      )}
    </TabScreen>
  );
}
