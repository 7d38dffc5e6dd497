import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { linkBetween, partnersOf, type Company } from '@standmark/domain';
import { Badge } from '@components/shared/Badge';
import { Button } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { CardList } from '@components/shared/CardList';
import { EmptyState } from '@components/shared/EmptyState';
import { Row } from '@components/shared/Layout';
import { matchesSearch, NoMatches, SearchBar } from '@components/shared/ListFilters';
import { dotted, ListRow } from '@components/shared/ListRow';
import { Screen } from '@components/shared/Screen';
import { PendingBadge } from '@components/status/StateBadges';
import { useActor, useRecords } from '@hooks/useRecords';
import { byName, formatDay } from '@i18n/format';
import { LinkCustomerSheet, ManagedCustomerSheet } from './components/CustomerSheets';

function CustomerCard({ customer, onEdit }: { customer: Company; onEdit: () => void }) {
  const { t } = useTranslation('more');
  const link = linkBetween(useRecords(), useActor().companyId, customer.id);
  const isManaged = customer.managedBy !== undefined;
  return (
    <Card onPress={isManaged ? onEdit : undefined}>
      <Divided>
        <ListRow
          icon={isManaged ? 'phone' : 'link'}
          title={customer.name}
          subtitle={dotted(
            customer.businessId,
            !isManaged && link && t('customers.since', { day: formatDay(link.createdAt) }),
          )}
          badges={
            isManaged && (
              <>
                <Badge label={t('customers.noAccount')} />
                <PendingBadge entity="company" id={customer.id} />
              </>
            )
          }
        />
      </Divided>
    </Card>
  );
}

export function CustomersScreen() {
  const { t } = useTranslation('more');
  const records = useRecords();
  const customers = partnersOf(records, useActor());
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<{ kind: 'link' } | { kind: 'managed'; customerId?: string }>();
  const close = () => setSheet(undefined);
  const footer = (
    <Row wrap>
      <Button
        grow
        kind="secondary"
        label={t('customers.add')}
        onPress={() => setSheet({ kind: 'managed' })}
      />
      <Button
        grow
        icon="link"
        label={t('customers.link')}
        onPress={() => setSheet({ kind: 'link' })}
      />
    </Row>
  );
  return (
    <Screen title={t('customers.title')} scroll={false} footer={footer}>
      <CardList
        items={customers
          .filter(({ name, businessId }) => matchesSearch(search, name, businessId))
          .sort(byName)}
        renderItem={(customer) => (
          <CustomerCard
            customer={customer}
            onEdit={() => setSheet({ kind: 'managed', customerId: customer.id })}
          />
        )}
        header={
          customers.length > 0 && (
            <SearchBar label={t('customers.search')} value={search} onChange={setSearch} />
          )
        }
        empty={
          customers.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState icon="link" title={t('customers.empty')} hint={t('customers.emptyHint')} />
          )
        }
      />
      {sheet?.kind === 'link' && <LinkCustomerSheet onClose={close} />}
      {sheet?.kind === 'managed' && (
        <ManagedCustomerSheet customer={records.get('company', sheet.customerId)} onClose={close} />
      )}
    </Screen>
  );
}
