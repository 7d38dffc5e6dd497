import { useTranslation } from 'react-i18next';
import { Banner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { ListRow } from '@components/shared/ListRow';
import { useAction } from '@hooks/useAction';
import { useWhileShowing } from '@hooks/useWhileShowing';
import { formatInstant } from '@i18n/format';
import { go } from '@services/navigator';
import { syncNow } from '@store/workspace';

const obstacleIcons = { offline: 'wifi-off', server: 'server', storage: 'hard-drive' } as const;

/** How sync stands. With `onOpen`, its rows lead to the details. */
export function SyncSummary({ onOpen }: { onOpen?: () => void }) {
  const { t } = useTranslation(['sync', 'common']);
  const pending = useWhileShowing((state) => state.pending.length);
  const notSent = useWhileShowing((state) => state.notSent.length);
  const lastSyncAt = useWhileShowing((state) => state.lastSyncAt);
  const obstacle = useWhileShowing((state) => state.obstacle);
  const syncing = useAction();
  const isAllSent = pending + notSent === 0;
  return (
    <Card>
      <Divided>
        <ListRow
          icon={isAllSent ? 'check' : 'upload-cloud'}
          tone={pending > 0 ? 'warning' : 'accent'}
          title={isAllSent ? t('allSent') : t('common:pendingCount', { count: pending })}
          subtitle={
            lastSyncAt ? t('lastSync', { when: formatInstant(lastSyncAt) }) : t('neverSynced')
          }
          onPress={onOpen}
        />
        {onOpen && notSent > 0 && (
          <ListRow
            icon="alert-circle"
            tone="danger"
            title={t('notSent')}
            subtitle={t('notSentHint', { count: notSent })}
            onPress={onOpen}
          />
        )}
      </Divided>
      {obstacle && (
        <Banner
          tone={obstacle === 'storage' ? 'danger' : 'warning'}
          icon={obstacleIcons[obstacle]}
          message={t(`obstacle.${obstacle}`)}
        />
      )}
      <Button
        kind="inset"
        icon="refresh-cw"
        label={t('syncNow')}
        busy={syncing.isBusy}
        onPress={() => syncing.run(syncNow)}
      />
    </Card>
  );
}

export const SyncCard = () => <SyncSummary onOpen={() => go.select('Sync')} />;
