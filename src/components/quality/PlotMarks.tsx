import { useTranslation } from 'react-i18next';
import { isFarOutside, type Block, type ListedPlot } from '@standmark/domain';
import { Badge } from '@components/shared/Badge';
import { PendingBadge } from '@components/status/StateBadges';

/** What a reader should know before trusting a plot. */
export function PlotMarks({ block, plot }: { block: Block; plot: ListedPlot }) {
  const { t } = useTranslation('quality');
  return (
    <>
      {plot.isLate && <Badge label={t('plots.late')} />}
      {isFarOutside(block, plot) && <Badge label={t('plots.outside')} tone="warning" />}
      <PendingBadge entity="qualityPlot" id={plot.id} />
    </>
  );
}
