import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changes, mayEditOrder, type Order } from '@standmark/domain';
import { orderNumber } from '@components/orders/orderTitle';
import { ActionMenu } from '@components/shared/ActionMenu';
import { ConfirmDialog } from '@components/shared/ConfirmDialog';
import { useActor } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { save } from '@store/workspace';

export function OrderMenu({ order }: { order: Order }) {
  const { t } = useTranslation(['orders', 'common']);
  const actor = useActor();
  const [isDeleting, setDeleting] = useState(false);
  return (
    <>
      <ActionMenu
        title={orderNumber(order) ?? t('detail.facts')}
        actions={[
          {
            title: t('detail.copy'),
            icon: 'copy',
            onPress: () => go.to('OrderEditor', { copyOf: order.id }),
          },
          mayEditOrder(actor, order) && {
            title: t('detail.remove'),
            icon: 'trash-2',
            tone: 'danger',
            onPress: () => setDeleting(true),
          },
        ]}
      />
      {isDeleting && (
        <ConfirmDialog
          destructive
          title={t('detail.removeTitle')}
          message={t('detail.removeMessage')}
          confirmLabel={t('common:action.delete')}
          onConfirm={() => save(changes.remove('order', order.id)).then(go.back)}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
