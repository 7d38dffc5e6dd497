import { useTranslation } from 'react-i18next';
import type { OrderSummary } from '@standmark/domain';
import { quantityText } from '@components/block/quantityText';
import { Card } from '@components/shared/Card';
import { Column, Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { ProgressDial } from '@components/shared/Progress';
import { Text } from '@components/shared/Text';
import { formatNumber } from '@i18n/format';

export function OrderProgress({ summary }: { summary: OrderSummary }) {
  const { t } = useTranslation('orders');
  const { blocks, finished, share, shelved, areaHa, finishedHa } = summary;
  const area = t('detail.areaDone', {
    finished: formatNumber(finishedHa),
    total: quantityText(areaHa, 'ha'),
  });
  return (
    <Card>
      <Row gap="lg">
        <ProgressDial share={share} label={t('detail.progress')}>
          {/* Rounded down, so that 100 means that all is done. */}
          <Text variant="control">
            {t('detail.percent', { percent: Math.floor((100 * finished) / blocks) })}
          </Text>
        </ProgressDial>
        <Column gap="none" grow>
          <Text variant="caption">{t('detail.progress')}</Text>
          <Text variant="heading">{t('finished', { finished, count: blocks })}</Text>
          <Text ink="secondary">
            {dotted(area, shelved > 0 && t('detail.shelved', { count: shelved }))}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
