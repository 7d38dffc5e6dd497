import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  decisiveResult,
  plotResults,
  type Block,
  type BlockEvidence,
  type ListedPlot,
} from '@standmark/domain';
import { Button } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { dotted, ListRow } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import { PendingBadge } from '@components/status/StateBadges';
import { go } from '@services/navigator';
import { spacing } from '@theme/tokens';
import { readingLooks, sideTones } from './looks';
import { NextPoint } from './NextPoint';
import { PlotActions } from './PlotActions';
import { adviceText, plotCautions, valueText } from './resultText';
import { useEvidence } from './useEvidence';
import { useSuggestedPoints } from './useSuggestedPoints';
import { VerdictRow } from './VerdictRow';

const NEWEST_SHOWN = 5;

function PlotRow({ block, plot }: { block: Block; plot: ListedPlot }) {
  const { t } = useTranslation(['quality', 'common']);
  const cautions = plotCautions(block, plot);
  return (
    <ListRow
      icon={cautions.length > 0 ? 'alert-circle' : 'target'}
      tone={cautions.length > 0 ? 'warning' : sideTones[plot.side]}
      title={dotted(
        t('plots.name', { number: plot.number }),
        valueText('density', plot.stemsPerHa),
      )}
      subtitle={dotted(
        t(`common:companyKind.${plot.side}`),
        t('plots.damaged', { damaged: plot.damagedStems, stems: plot.stemCount }),
        plot.photoIds.length > 0 && t('common:photos', { count: plot.photoIds.length }),
        ...cautions,
      )}
      badges={<PendingBadge entity="qualityPlot" id={plot.id} />}
      onPress={() => go.to('Plot', { blockId: block.id, plotId: plot.id })}
    />
  );
}

/** Tells the person still standing in the block whether the result is settled. */
function ResultsRow({ evidence }: { evidence: BlockEvidence }) {
  const { t } = useTranslation('quality');
  const { measure, result } = useMemo(
    () => decisiveResult(plotResults(evidence.counted, evidence.targets)),
    [evidence],
  );
  const { reading } = result;
  return (
    <ListRow
      icon="bar-chart-2"
      tone={reading ? readingLooks[reading].tone : 'info'}
      title={
        reading ? t('results.brief', { reading: t(`reading.${reading}`) }) : t('results.title')
      }
      subtitle={dotted(
        reading && result.isEarly && t('results.early'),
        `${t(`measure.${measure}`)} ${valueText(measure, result.value)}`,
        !evidence.assessment && adviceText(result),
      )}
      onPress={() => go.to('BlockQuality', { blockId: evidence.block.id })}
    />
  );
}

/** The quality card of a block's screen. */
export function BlockPlots({ block }: { block: Block }) {
  const { t } = useTranslation('quality');
  const evidence = useEvidence(block);
  const { plots, assessment, takesPlots } = evidence;
  const { left, total } = useSuggestedPoints(evidence);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? plots : plots.slice(-NEWEST_SHOWN);
  const measure = () => go.to('Plot', { blockId: block.id });
  return (
    <Card title={t('plots.title')}>
      <Divided>
        {assessment && <VerdictRow assessment={assessment} />}
        {left.length > 0 && <NextPoint left={left} total={total} onPress={measure} />}
        {total > 0 && left.length === 0 && (
          <ListRow icon="check" title={t('point.allMeasured', { total })} />
        )}
        {evidence.counted.length > 0 && <ResultsRow evidence={evidence} />}
        {shown.length < plots.length && (
          <Button
            kind="quiet"
            label={t('plots.showAll', { count: plots.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
        {shown.map((plot) => (
          <PlotRow key={plot.id} block={block} plot={plot} />
        ))}
        {plots.length === 0 && (
          <Text ink="secondary" style={styles.empty}>
            {t('plots.empty')}
          </Text>
        )}
      </Divided>
      {takesPlots && <PlotActions block={block} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.md },
});
