import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { companyKinds, type Block, type BlockEvidence, type ListedPlot } from '@standmark/domain';
import { sideTones } from '@components/quality/looks';
import { plotCautions, valueText } from '@components/quality/resultText';
import { Badge, Fact } from '@components/shared/Badge';
import { Button } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { Column, Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { PendingBadge } from '@components/status/StateBadges';
import { useRecords } from '@hooks/useRecords';
import { formatDay } from '@i18n/format';
import { go } from '@services/navigator';
import { colors, radii, spacing } from '@theme/tokens';

const FIRST_SHOWN = 12;

function PlotTile({ block, plot }: { block: Block; plot: ListedPlot }) {
  const { t } = useTranslation(['quality', 'common']);
  const { number, damagedStems, stemCount, stripRoadWidthM, photoIds } = plot;
  return (
    <Tappable
      style={styles.tile}
      onPress={() => go.to('Plot', { blockId: block.id, plotId: plot.id })}
    >
      <Text variant="label" ink={sideTones[plot.side]}>
        {dotted(t('plots.name', { number }), formatDay(plot.createdAt))}
      </Text>
      <Text variant="strong">{valueText('density', plot.stemsPerHa)}</Text>
      <Text variant="caption">
        {t('plots.damaged', { damaged: damagedStems, stems: stemCount })}
      </Text>
      {stripRoadWidthM !== undefined && (
        <Text variant="caption">
          {t('measure.stripRoad')} {valueText('stripRoad', stripRoadWidthM)}
        </Text>
      )}
      {photoIds.length > 0 && (
        <Fact icon="camera" label={t('common:photos', { count: photoIds.length })} />
      )}
      {plotCautions(block, plot).map((label) => (
        <Badge key={label} label={label} tone="warning" />
      ))}
      <PendingBadge entity="qualityPlot" id={plot.id} />
    </Tappable>
  );
}

/** The contractor's and the customer's plots, side by side. */
export function PlotsBySide({ evidence }: { evidence: BlockEvidence }) {
  const { t } = useTranslation(['quality', 'common']);
  const records = useRecords();
  const [showsAll, setShowsAll] = useState(false);
  const sides = companyKinds.map((side) => ({
    side,
    name: t(`common:companyKind.${side}`),
    company: records.get('company', evidence.order?.[`${side}Id`]),
    plots: evidence.plots.filter((plot) => plot.side === side),
  }));
  return (
    <Card title={t('plots.title')}>
      <Row top>
        {sides.map(({ side, name, company, plots }) => (
          <Column key={side} grow gap="sm" role="group" aria-label={name}>
            <Column gap="none">
              <Text variant="label" ink={sideTones[side]}>
                {name}
              </Text>
              <Text variant="caption" numberOfLines={1}>
                {company?.name}
              </Text>
            </Column>
            {plots.slice(0, showsAll ? undefined : FIRST_SHOWN).map((plot) => (
              <PlotTile key={plot.id} block={evidence.block} plot={plot} />
            ))}
            {plots.length === 0 && (
              <Column style={styles.tile}>
                <Text variant="caption">{t('plots.noneFromSide')}</Text>
              </Column>
            )}
          </Column>
        ))}
      </Row>
      {!showsAll && sides.some(({ plots }) => plots.length > FIRST_SHOWN) && (
        <Button
          kind="quiet"
          label={t('plots.showAll', { count: evidence.plots.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'flex-start',
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.inset,
  },
});
