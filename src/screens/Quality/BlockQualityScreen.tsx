import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { assessmentObstacle, type Block } from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { BlockRow } from '@components/block/BlockRow';
import { blockShape } from '@components/map/features';
import { MapView } from '@components/map/MapView';
import { orderTitle } from '@components/orders/orderTitle';
import { PlotActions } from '@components/quality/PlotActions';
import { useEvidence } from '@components/quality/useEvidence';
import { usePlotPins } from '@components/quality/usePlotPins';
import { ReportRow } from '@components/reports/ReportRow';
import { Banner } from '@components/shared/Banner';
import { Card, Divided } from '@components/shared/Card';
import { EmptyState } from '@components/shared/EmptyState';
import { dotted } from '@components/shared/ListRow';
import { GoneScreen, Screen } from '@components/shared/Screen';
import { useActor, useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { PlotsBySide } from './components/PlotsBySide';
import { Results } from './components/Results';
import { VerdictCard } from './components/VerdictCard';

const MAP_HEIGHT = 260;

function PlotMap({ block }: { block: Block }) {
  const { t } = useTranslation('quality');
  const shapes = useMemo(() => [{ ...blockShape(block), label: undefined }], [block]);
  return (
    <MapView
      label={t('results.map', { name: block.name })}
      height={MAP_HEIGHT}
      shapes={shapes}
      pins={usePlotPins(block)}
      fitTo={block.boundary}
    />
  );
}

function BlockQuality({ block }: { block: Block }) {
  const { t } = useTranslation(['quality', 'common']);
  const records = useRecords();
  const actor = useActor();
  const evidence = useEvidence(block);
  const { assessment, counted, order, takesPlots } = evidence;
  return (
    <Screen
      title={t('results.title')}
      subtitle={dotted(block.name, t('common:plots', { count: counted.length }))}
      footer={takesPlots && !assessment && <PlotActions block={block} />}
    >
      {assessment && <VerdictCard assessment={assessment} />}
      {assessmentObstacle(block, counted) === 'no_stems' && (
        <Banner message={t('assessment.obstacle.no_stems')} />
      )}
      {counted.length > 0 ? (
        <Results evidence={evidence} />
      ) : (
        <EmptyState icon="target" title={t('plots.empty')} hint={t('plots.emptyHint')} />
      )}
      <PlotMap block={block} />
      {counted.length > 0 && <PlotsBySide evidence={evidence} />}
      <Card>
        <Divided>
          <BlockRow
            block={block}
            subtitle={order && orderTitle(records, actor, order)}
            onPress={() => go.to('Block', { blockId: block.id })}
          />
          <ReportRow blockId={block.id} />
        </Divided>
      </Card>
    </Screen>
  );
}

export function BlockQualityScreen({ blockId }: ScreenParams['BlockQuality']) {
  const block = useRecords().get('block', blockId);
  return block ? <BlockQuality block={block} /> : <GoneScreen />;
}
