import { useTranslation } from 'react-i18next';
import { isAdmin, isCustomer, isPlanner, mayLinkCustomers } from '@standmark/domain';
import { Badge } from '@components/shared/Badge';
import { Card, Divided } from '@components/shared/Card';
import { ListRow } from '@components/shared/ListRow';
import { useMember, useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';

/** What a new company has yet to set up. It goes away when all is done. */
export function NextSteps() {
  const { t } = useTranslation('more');
  const records = useRecords();
  const { actor, company } = useMember();
  const isLinked = records.all('customerLink').length > 0;
  const hasInvited = records.all('user').length + records.all('invite').length > 1;
  const steps = (
    [
      {
        key: 'resource',
        icon: 'truck',
        isFor: isPlanner,
        isDone: records.all('resource').length > 0,
        open: () => go.to('Resource'),
      },
      {
        key: 'customer',
        icon: 'link',
        isFor: mayLinkCustomers,
        isDone: isLinked,
        open: () => go.select('Customers'),
      },
      {
        key: 'contractor',
        icon: 'link',
        isFor: isCustomer,
        isDone: isLinked,
        open: () => go.toTab('More'),
      },
      {
        key: 'people',
        icon: 'user-plus',
        isFor: isAdmin,
        isDone: hasInvited,
        open: () => go.select('Company'),
      },
    ] as const
  ).filter(({ isFor }) => isFor(actor));
  if (steps.every(({ isDone }) => isDone)) return null;
  return (
    <Card title={t('nextSteps.title')}>
      <Divided>
        {steps.map(({ key, icon, isDone, open }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`nextSteps.${key}.title`)}
            subtitle={t(`nextSteps.${key}.hint`, { code: company.linkCode ?? '' })}
            badges={isDone && <Badge label={t('nextSteps.done')} icon="check" tone="accent" />}
            onPress={isDone ? undefined : open}
          />
        ))}
      </Divided>
    </Card>
  );
}
