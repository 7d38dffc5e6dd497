import { useTranslation } from 'react-i18next';
import { isCustomer, mayLinkCustomers } from '@standmark/domain';
import { EmptyState } from '@components/shared/EmptyState';
import { Screen } from '@components/shared/Screen';
import { useActor } from '@hooks/useRecords';
import { go } from '@services/navigator';

function showLinkCode() {
  go.back();
  go.toTab('More');
}

function useWayOn() {
  const { t } = useTranslation('orders', { keyPrefix: 'editor.noParty' });
  const actor = useActor();
  if (isCustomer(actor))
    return { hint: t('shareCode'), action: { label: t('openCode'), onPress: showLinkCode } };
  if (!mayLinkCustomers(actor)) return { hint: t('planner') };
  return {
    hint: t('admin'),
    action: { label: t('openCustomers'), onPress: () => go.to('Customers') },
  };
}

/** In place of the editor, until the company is linked to another. */
export function NoParty() {
  const { t } = useTranslation('orders');
  const { kind } = useActor();
  return (
    <Screen title={t('editor.title.new')}>
      <EmptyState icon="link" title={t(`editor.noParty.${kind}`)} {...useWayOn()} />
    </Screen>
  );
}
