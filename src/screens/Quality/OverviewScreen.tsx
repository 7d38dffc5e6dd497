import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { assessmentsOf, assessmentTotals, verdicts, type Assessment } from '@standmark/domain';
import { percentText, valueText } from '@components/quality/resultText';
import { Fact } from '@components/shared/Badge';
import { Card, Divider } from '@components/shared/Card';
import { Choices } from '@components/shared/Choices';
import { EmptyState } from '@components/shared/EmptyState';
import { Column, Row } from '@components/shared/Layout';
import { FilterChips } from '@components/shared/ListFilters';
import { ProgressDial } from '@components/shared/Progress';
import { Screen } from '@components/shared/Screen';
import { Text } from '@components/shared/Text';
import { useToday } from '@hooks/useToday';
import { verdictLooks } from '@theme/looks';
import { BreakdownCard } from './components/BreakdownCard';
import { TrendCard } from './components/TrendCard';
import { useFilteredEntries } from './hooks/useFilteredEntries';
import { spans, stepOf, stepsUntil, type Span } from './timeSteps';

const DIAL = 120;

function Totals({ assessments }: { assessments: Assessment[] }) {
  const { t } = useTranslation(['quality', 'common']);
  const totals = assessmentTotals(assessments);
  return (
    <>
      <Row gap="lg">
        <ProgressDial size={DIAL} share={totals.acceptance / 100} label={t('overview.acceptance')}>
          <Text variant="heading">{percentText(totals.acceptance, 0)}</Text>
          <Text variant="caption">{t('overview.accepted')}</Text>
        </ProgressDial>
        <Column grow gap="sm">
          <Text variant="strong">{t('overview.assessed', { count: totals.count })}</Text>
          {verdicts.map((verdict) => (
            <Row key={verdict} spread>
              <Column grow>
                <Fact label={t(`common:verdict.${verdict}`)} {...verdictLooks[verdict]} />
              </Column>
              <Text variant="label">
                {assessments.filter((each) => each.verdict === verdict).length}
              </Text>
            </Row>
          ))}
        </Column>
      </Row>
      <Divider />
      <Row top>
        {(['damage', 'density'] as const).map((measure) => (
          <Column key={measure} grow gap="none">
            <Text variant="caption">{t(`overview.mean.${measure}`)}</Text>
            <Text variant="heading">{valueText(measure, totals[measure])}</Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

export function OverviewScreen() {
  const { t } = useTranslation('quality');
  const today = useToday();
  const filter = useFilteredEntries();
  const [span, setSpan] = useState<Span>('month');
  const assessed = useMemo(() => {
    const steps = stepsUntil(span, today).map(({ step }) => step);
    return filter.entries.filter(
      ({ assessment }) => assessment && steps.includes(stepOf(span, assessment.createdAt)),
    );
  }, [filter.entries, span, today]);
  const assessments = assessmentsOf(assessed);
  const awaiting = filter.entries.filter(({ stage }) => stage === 'awaiting');
  return (
    <Screen
      title={t('overview.title')}
      subtitle={t('overview.awaiting', { count: awaiting.length })}
    >
      <FilterChips chips={filter.chips} />
      <Card>
        <Choices<Span>
          look="pills"
          columns={spans.length}
          label={t('overview.period')}
          options={spans.map((value) => ({ value, label: t(`overview.span.${value}`) }))}
          chosen={span}
          onChoose={setSpan}
        />
        {assessed.length > 0 ? (
          <Totals assessments={assessments} />
        ) : (
          <EmptyState
            bare
            icon="award"
            title={t('overview.empty')}
            hint={t('overview.emptyHint')}
          />
        )}
      </Card>
      {assessed.length > 0 && (
        <>
          <TrendCard assessments={assessments} span={span} />
          <BreakdownCard entries={assessed} filter={filter} />
        </>
      )}
    </Screen>
  );
}
