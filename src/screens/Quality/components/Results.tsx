import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  compareSides,
  densityChart,
  isFarOutside,
  plotResults,
  type BlockEvidence,
  type Measure,
  type MeasureResult,
  type SideComparison,
} from '@standmark/domain';
import { readingLooks } from '@components/quality/looks';
import { adviceText, intervalText, targetText, valueText } from '@components/quality/resultText';
import { Badge } from '@components/shared/Badge';
import { Banner } from '@components/shared/Banner';
import { Card, Divided } from '@components/shared/Card';
import { IconDisc } from '@components/shared/Icon';
import { Column, Row } from '@components/shared/Layout';
import { Text } from '@components/shared/Text';
import { formatStems } from '@i18n/format';
import { spacing } from '@theme/tokens';
import { SidesChart } from './SidesChart';

interface MeasureProps {
  measure: Measure;
  result: MeasureResult;
  /** More plots can still change the outcome. */
  isOpen: boolean;
}

function ReadingBadge({ result: { reading } }: { result: MeasureResult }) {
  const { t } = useTranslation('quality');
  return reading && <Badge label={t(`reading.${reading}`)} {...readingLooks[reading]} />;
}

function Details({ measure, result, isOpen }: MeasureProps) {
  const { t } = useTranslation('quality');
  const advice = isOpen && adviceText(result);
  return (
    <>
      <Text variant="caption">{targetText(measure, result.target)}</Text>
      <Text variant="caption">{intervalText(measure, result)}</Text>
      {result.reading && result.isEarly && (
        <Text variant="label" ink="secondary">
          {t('results.earlyFrom', { count: result.plotCount })}
        </Text>
      )}
      {advice && (
        <Text variant="label" ink="warning">
          {advice}
        </Text>
      )}
    </>
  );
}

function Agreement({ test }: Pick<SideComparison, 'test'>) {
  const { t } = useTranslation('quality');
  if (!test?.differs)
    return (
      <Text variant="caption" ink="primary">
        {t(test ? 'sides.agree' : 'sides.tooFew')}
      </Text>
    );
  const difference = valueText('density', Math.abs(test.difference));
  const higher = test.difference > 0 ? 'sides.contractorHigher' : 'sides.customerHigher';
  return <Banner tone="warning" message={t(higher, { difference })} />;
}

function DensityCard({ comparison, ...props }: MeasureProps & { comparison: SideComparison }) {
  const { t } = useTranslation();
  const { value, interval, target } = props.result;
  const margin = interval && `± ${valueText('density', interval.upper - value)}`;
  return (
    <Card testID="density">
      <Column gap="none">
        <Row spread top wrap>
          <Text variant="title">
            {formatStems(value)}
            <Text variant="caption" style={styles.margin}>
              {' '}
              {margin ?? t('unit.stemsPerHa')}
            </Text>
          </Text>
          <ReadingBadge result={props.result} />
        </Row>
        <Details {...props} />
      </Column>
      <SidesChart chart={densityChart(comparison, target)} />
      <Agreement test={comparison.test} />
    </Card>
  );
}

const unjudged = { icon: 'minus', tone: 'neutral' } as const;

function MeasureRow({
  measure,
  result,
  limit,
  isOpen,
}: Omit<MeasureProps, 'result'> & { result?: MeasureResult; limit?: number }) {
  const { t } = useTranslation('quality');
  return (
    <Row top gap="md" style={styles.measure} testID={measure}>
      <IconDisc {...(result?.reading ? readingLooks[result.reading] : unjudged)} />
      <Column gap="none" grow>
        <Row spread top wrap gap="xs">
          <Text variant="strong">
            {t(`measure.${measure}`)} {result && valueText(measure, result.value)}
          </Text>
          {result && <ReadingBadge result={result} />}
        </Row>
        {result ? (
          <Details measure={measure} result={result} isOpen={isOpen} />
        ) : (
          <Text variant="caption">
            {t('results.notMeasured')} · {targetText(measure, { max: limit })}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** The plot averages against the targets, and how sure each is. Needs at least one plot. */
export function Results({ evidence }: { evidence: BlockEvidence }) {
  const { t } = useTranslation('quality');
  const { block, counted, targets, assessment, plots } = evidence;
  const results = useMemo(() => plotResults(counted, targets), [counted, targets]);
  const comparison = useMemo(() => compareSides(counted), [counted]);
  const strays = useMemo(
    () => counted.filter((plot) => isFarOutside(block, plot)),
    [block, counted],
  );
  const isOpen = !assessment;
  return (
    <>
      <DensityCard measure="density" result={results.density} {...{ isOpen, comparison }} />
      <Card>
        <Divided>
          <MeasureRow
            measure="damage"
            result={results.damage}
            limit={targets.damagePctMax}
            isOpen={isOpen}
          />
          {(results.stripRoad ?? targets.stripRoadMaxM) !== undefined && (
            <MeasureRow
              measure="stripRoad"
              result={results.stripRoad}
              limit={targets.stripRoadMaxM}
              isOpen={isOpen}
            />
          )}
        </Divided>
      </Card>
      {results.suggestsGaps && <Banner tone="warning" message={t('results.gaps')} />}
      {strays.length > 0 && (
        <Banner tone="warning" message={t('results.strays', { count: strays.length })} />
      )}
      {results.hasMixedRadii && <Banner message={t('results.mixedRadii')} />}
      {counted.length < plots.length && <Banner message={t('plots.lateHint')} />}
    </>
  );
}

const styles = StyleSheet.create({
  margin: { letterSpacing: 0 },
  measure: { paddingVertical: spacing.md },
});
