import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { everyOrder, isCustomer, listOrders, passesOrderFilter } from '@standmark/domain';
import { NextSteps } from '@components/company/NextSteps';
import { WhatsNew } from '@components/news/WhatsNew';
import { partyName } from '@components/orders/orderTitle';
import { Button, IconButton } from '@components/shared/Button';
import { CardList } from '@components/shared/CardList';
import { EmptyState } from '@components/shared/EmptyState';
import { matchesSearch, NoMatches, SearchBar } from '@components/shared/ListFilters';
import { TabScreen } from '@components/status/TabScreen';
import { useIsWide } from '@hooks/useIsWide';
import { useActor, useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { go } from '@services/navigator';
import { OrderCard } from './components/list/OrderCard';
import { OrderChips, OrderCounts, OrderFilterSheet } from './components/list/OrderFilters';

export function OrdersScreen() {
  const { t } = useTranslation(['orders', 'common']);
  const records = useRecords();
  const actor = useActor();
  const isWide = useIsWide();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(everyOrder);
  const [isFiltering, setFiltering] = useState(false);

  const orders = useMemo(() => listOrders(records, today), [records, today]);
  const found = useMemo(() => {
    if (search.trim() === '') return orders;
    const beforeNumber = t('number', { number: '' });
    return orders.filter(({ order }) => {
      const party = partyName(records, actor, order);
      // Block by block, so that "Ridge 4" does not find an order with Ridge 1 and Bog 4.
      return (
        matchesSearch(search, party, order.number ? beforeNumber + order.number : '') ||
        records
          .where('block', 'orderId', order.id)
          .some(({ name }) => matchesSearch(search, party, name))
      );
    });
  }, [orders, search, records, actor, t]);
  const shown = found.filter((summary) => passesOrderFilter(actor, summary, filter));
  const filtering = { filter, onChange: setFilter };

  const header = (
    <>
      <SearchBar
        label={t('list.search')}
        value={search}
        onChange={setSearch}
        onFilters={() => setFiltering(true)}
      />
      <OrderCounts orders={found} {...filtering} />
      <OrderChips {...filtering} />
      {!isWide && shown.length === orders.length && <WhatsNew />}
    </>
  );
  const noOrders = (
    <>
      <EmptyState
        icon="clipboard"
        title={t('list.empty')}
        hint={t(`list.emptyHint.${actor.kind}`)}
      />
      <NextSteps />
    </>
  );
  const newOrder = {
    icon: 'plus',
    label: t('list.add'),
    onPress: () => go.to('OrderEditor'),
  } as const;
  // A contractor mostly answers orders, and seldom writes one.
  const isMainAction = isCustomer(actor) || orders.length === 0;
  return (
    <TabScreen
      title={t('common:tab.Orders')}
      scroll={false}
      actions={!isMainAction && <IconButton {...newOrder} />}
      footer={isMainAction && <Button {...newOrder} />}
    >
      <CardList
        items={shown}
        renderItem={(summary) => <OrderCard summary={summary} />}
        header={orders.length > 0 && header}
        empty={orders.length > 0 ? <NoMatches /> : noOrders}
      />
      {isFiltering && (
        <OrderFilterSheet {...filtering} count={shown.length} onClose={() => setFiltering(false)} />
      )}
    </TabScreen>
  );
}
