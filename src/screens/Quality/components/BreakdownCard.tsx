import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { assessmentsOf, assessmentTotals, facetsFor, type QualityEntry } from '@standmark/domain';
import { percentText, valueText } from '@components/quality/resultText';
import { Card, Divided } from '@components/shared/Card';
import { Choices } from '@components/shared/Choices';
import { Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { ProgressBar } from '@components/shared/Progress';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { useActor } from '@hooks/useRecords';
import { spacing } from '@theme/tokens';
import { groupsOf, type FilteredEntries } from '../hooks/useFilteredEntries';

interface Props {
  /** Assessed blocks. */
  entries: QualityEntry[];
  filter: FilteredEntries;
}

/** The figures by customer, work type or resource. A row narrows the whole overview to itself. */
export function BreakdownCard({ entries, filter: { records, toggle } }: Props) {
  const { t } = useTranslation(['quality', 'common']);
  const facets = facetsFor(useActor());
  const [facet, setFacet] = useState(facets[0]);
  const groups = useMemo(() => groupsOf(records, entries, facet), [records, entries, facet]);
  return (
    <Card title={t('overview.breakdown')}>
      <Choices
        look="pills"
        columns={3}
        label={t('overview.groupBy')}
        options={facets.map((value) => ({ value, label: t(`filter.${value}`) }))}
        chosen={facet}
        onChoose={(value) => setFacet(value)}
      />
      <Divided>
        {groups.map((group) => {
          const totals = assessmentTotals(assessmentsOf(group.entries));
          const accepted = t('overview.headline', { share: percentText(totals.acceptance, 0) });
          return (
            <Tappable key={group.value} onPress={() => toggle(group)} style={styles.row}>
              <Row spread top>
                <Text variant="strong">{group.label}</Text>
                <Text variant="label" ink="accent" style={styles.share}>
                  {accepted}
                </Text>
              </Row>
              <ProgressBar share={totals.acceptance / 100} label={t('overview.acceptance')} />
              <Text variant="caption">
                {dotted(
                  t('common:blocks', { count: totals.count }),
                  `${t('measure.damage')} ${percentText(totals.damage)}`,
                  valueText('density', totals.density),
                )}
              </Text>
            </Tappable>
          );
        })}
      </Divided>
      <Text variant="caption">
        {t('overview.choose')} {facet === 'resource' && t('overview.sharedBlocks')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  share: { flexShrink: 0 },
});
