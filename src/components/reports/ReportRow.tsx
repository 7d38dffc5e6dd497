import { useTranslation } from 'react-i18next';
import { orderTitle } from '@components/orders/orderTitle';
import { Card, Divided } from '@components/shared/Card';
import { useActor, useRecords } from '@hooks/useRecords';
import { FileRow } from './FileRow';

type Props = { blockId: string; orderId?: never } | { orderId: string; blockId?: never };

/** The PDF report of a block or an order, as a row of a card. */
export function ReportRow({ blockId, orderId }: Props) {
  const { t } = useTranslation('reports');
  const records = useRecords();
  const actor = useActor();
  const order = records.get('order', orderId);
  const subject = order ? orderTitle(records, actor, order) : records.get('block', blockId)?.name;
  return (
    <FileRow
      title={t('report.title')}
      hint={t(blockId ? 'report.block' : 'report.order')}
      file={{
        url: blockId ? `/reports/blocks/${blockId}` : `/reports/orders/${orderId}`,
        name: t('report.fileName', { subject: subject ?? '' }),
        format: 'pdf',
      }}
    />
  );
}

export const ReportCard = (props: Props) => (
  <Card>
    <Divided>
      <ReportRow {...props} />
    </Divided>
  </Card>
);
