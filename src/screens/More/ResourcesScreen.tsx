import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Resource } from '@standmark/domain';
import { outageText, outputText } from '@components/plan/planText';
import { Badge } from '@components/shared/Badge';
import { Button } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { CardList } from '@components/shared/CardList';
import { EmptyState } from '@components/shared/EmptyState';
import { CountFilter, matchesSearch, NoMatches, SearchBar } from '@components/shared/ListFilters';
import { dotted, ListRow } from '@components/shared/ListRow';
import { Screen } from '@components/shared/Screen';
import { PendingBadge } from '@components/status/StateBadges';
import { useActor, useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { byName } from '@i18n/format';
import { go } from '@services/navigator';
import { resourceIcons } from '@theme/looks';

const looks = {
  all: { icon: 'layers', tone: 'accent' },
  active: { icon: 'check', tone: 'accent' },
  inactive: { icon: 'pause', tone: 'neutral' },
} as const;
type Shown = keyof typeof looks;

function ResourceCard({ resource }: { resource: Resource }) {
  const { t } = useTranslation(['resources', 'common']);
  const today = useToday();
  const badges = (
    <>
      <Badge label={t(`status.${resource.status}`)} {...looks[resource.status]} />
      <PendingBadge entity="resource" id={resource.id} />
    </>
  );
  return (
    <Card onPress={() => go.to('Resource', { resourceId: resource.id })}>
      <Divided>
        <ListRow
          icon={resourceIcons[resource.type]}
          title={resource.name}
          subtitle={dotted(
            t(`common:resourceType.${resource.type}`),
            t(`common:module.${resource.module}`),
            outputText(resource),
            outageText(resource, today),
          )}
          badges={badges}
        />
      </Divided>
    </Card>
  );
}

export function ResourcesScreen() {
  const { t } = useTranslation('resources');
  const records = useRecords();
  const { visibleModules } = useActor();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState<Shown>('all');

  const resources = records.all('resource').filter(({ module }) => visibleModules.includes(module));
  const found = resources.filter(({ name }) => matchesSearch(search, name)).sort(byName);
  const withStatus = (status: Shown) =>
    found.filter((resource) => status === 'all' || resource.status === status);
  const counts = (['all', 'active', 'inactive'] as const).map((value) => ({
    value,
    label: value === 'all' ? t('all') : t(`status.${value}`),
    count: withStatus(value).length,
    ...looks[value],
  }));

  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={<Button icon="plus" label={t('add')} onPress={() => go.to('Resource')} />}
    >
      <CardList
        items={withStatus(shown)}
        renderItem={(resource) => <ResourceCard resource={resource} />}
        header={
          resources.length > 0 && (
            <>
              <SearchBar label={t('search')} value={search} onChange={setSearch} />
              <CountFilter
                label={t('form.status')}
                counts={counts}
                chosen={shown}
                onChoose={setShown}
              />
            </>
          )
        }
        empty={
          resources.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState icon="truck" title={t('empty')} hint={t('emptyHint')} />
          )
        }
      />
    </Screen>
  );
}
