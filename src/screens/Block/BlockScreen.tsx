import { useTranslation } from 'react-i18next';
import { isLiveOrder, needsRework, nextStepOf } from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { Hazards } from '@components/block/Hazards';
import { quantityText } from '@components/block/quantityText';
import { History } from '@components/history/History';
import { partyName } from '@components/orders/orderTitle';
import { PlanNotice } from '@components/plan/PlanNotice';
import { BlockPlots } from '@components/quality/BlockPlots';
import { ReportCard } from '@components/reports/ReportRow';
import { Banner } from '@components/shared/Banner';
import { BelowTheFold } from '@components/shared/BelowTheFold';
import { dotted } from '@components/shared/ListRow';
import { MapBeside, useRoomForMap } from '@components/shared/MapBeside';
import { GoneScreen, Screen } from '@components/shared/Screen';
import { useActor, useRecords } from '@hooks/useRecords';
import { BlockInfo, Instructions } from './components/BlockInfo';
import { BlockMap } from './components/BlockMap';
import { BlockMenu } from './components/BlockMenu';
import { NextStep } from './components/NextStep';
import { Notes } from './components/Notes';
import { ProgressCard } from './components/ProgressCard';
import { WorkLogs } from './components/WorkLogs';
import { useSite } from './hooks/useSite';

export function BlockScreen({ blockId }: ScreenParams['Block']) {
  const { t } = useTranslation(['block', 'rules']);
  const records = useRecords();
  const actor = useActor();
  const { site, isGone } = useSite(blockId);
  const hasRoom = useRoomForMap();
  if (!site || isGone) return <GoneScreen />;
  const { block, order } = site;
  const step = nextStepOf(records, actor, block, order);
  // A crew at work looks for its logs first, and everyone else for the plots.
  const isAtWork = step === 'finish';
  return (
    <MapBeside map={hasRoom && <BlockMap block={block} fills />}>
      <Screen
        title={block.name}
        subtitle={dotted(quantityText(block.areaHa, 'ha'), partyName(records, actor, order))}
        actions={<BlockMenu {...site} />}
        footer={step && <NextStep {...site} step={step} />}
      >
        <Hazards blockId={blockId} />
        {block.shelvedReason !== undefined && (
          <Banner
            icon="pause-circle"
            message={t('shelving.banner', { reason: block.shelvedReason })}
          />
        )}
        {needsRework(records, block) && (
          <Banner tone="danger" icon="rotate-ccw" message={t('rework.banner')} />
        )}
        {order.status === 'rejected' && <Banner icon="lock" message={t('rules:order_rejected')} />}
        <PlanNotice orderId={order.id} />
        {!hasRoom && <BlockMap block={block} />}
        <ProgressCard block={block} />
        <Instructions {...site} />
        <BelowTheFold>
          {isAtWork && <WorkLogs {...site} />}
          {isLiveOrder(order) && <BlockPlots block={block} />}
          <BelowTheFold>
            {!isAtWork && <WorkLogs {...site} />}
            <Notes {...site} />
            <BlockInfo {...site} />
            {isLiveOrder(order) && <ReportCard blockId={blockId} />}
            <History orderId={order.id} blockId={blockId} />
          </BelowTheFold>
        </BelowTheFold>
      </Screen>
    </MapBeside>
  );
}
