import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  companyKinds,
  plotAverages,
  PLOTS_REQUIRED,
  type ListedPlot,
  type QualityEntry,
} from '@standmark/domain';
import { orderTitle } from '@components/orders/orderTitle';
import { sideTones } from '@components/quality/looks';
import { percentText, valueText } from '@components/quality/resultText';
import { useEvidence } from '@components/quality/useEvidence';
import { Badge } from '@components/shared/Badge';
import { Card, Divider } from '@components/shared/Card';
import { Column, Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import { BlockStateBadge, PendingBadge, VerdictBadge } from '@components/status/StateBadges';
import { useActor, useRecords } from '@hooks/useRecords';
import { useSelection } from '@hooks/useSelection';
import { formatDay } from '@i18n/format';
import { go } from '@services/navigator';

function StageBadge({ entry, plotCount }: { entry: QualityEntry; plotCount: number }) {
  const { t } = useTranslation('quality');
  const count = PLOTS_REQUIRED - plotCount;
  if (entry.assessment) return <VerdictBadge verdict={entry.assessment.verdict} />;
  if (entry.stage === 'no_stems') return <Badge icon="slash" label={t('status.noStems')} />;
  if (entry.stage !== 'awaiting') return <BlockStateBadge state={entry.block.state} />;
  if (count > 0) return <Badge icon="target" label={t('status.short', { count })} />;
  return <Badge icon="inbox" tone="info" label={t('status.ready')} />;
}

function SideFigures({ plots }: { plots: ListedPlot[] }) {
  const { t } = useTranslation('quality');
  if (plots.length === 0) return null;
  const { avgStemsPerHa, damagePct } = plotAverages(plots);
  return (
    <>
      <Text variant="strong">{valueText('density', avgStemsPerHa)}</Text>
      {avgStemsPerHa > 0 && (
        <Text variant="caption">
          {t('measure.damage')} {percentText(damagePct)}
        </Text>
      )}
    </>
  );
}

/** A block in the Quality tab, with each side's figures beside the other's. */
export const EntryCard = memo(function EntryCard({ entry }: { entry: QualityEntry }) {
  const { t } = useTranslation(['quality', 'common']);
  const { block, order, lastAt } = entry;
  const title = orderTitle(useRecords(), useActor(), order);
  const { counted } = useEvidence(block);
  return (
    <Card
      selected={useSelection()?.blockId === block.id}
      onPress={() => go.select('BlockQuality', { blockId: block.id })}
    >
      <Column gap="xs">
        <Row spread wrap gap="xs">
          <Text variant="control">{block.name}</Text>
          <StageBadge entry={entry} plotCount={counted.length} />
        </Row>
        <Row spread>
          <Text variant="caption">{dotted(title, lastAt && formatDay(lastAt))}</Text>
          <PendingBadge entity="block" id={block.id} />
        </Row>
      </Column>
      <Divider />
      {counted.length === 0 ? (
        <Text variant="caption">{t('plots.empty')}</Text>
      ) : (
        <Row top>
          {companyKinds.map((side) => {
            const plots = counted.filter((plot) => plot.side === side);
            return (
              <Column key={side} grow gap="none">
                <Text variant="label" ink={plots.length > 0 ? sideTones[side] : 'secondary'}>
                  {dotted(
                    t(`common:companyKind.${side}`),
                    t('common:plots', { count: plots.length }),
                  )}
                </Text>
                <SideFigures plots={plots} />
              </Column>
            );
          })}
        </Row>
      )}
    </Card>
  );
});
