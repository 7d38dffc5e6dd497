import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@standmark/domain';
import { Badge } from '@components/shared/Badge';
import { Card, Divided } from '@components/shared/Card';
import { ListRow } from '@components/shared/ListRow';
import { PendingBadge } from '@components/status/StateBadges';
import { useKept } from '@hooks/useKept';
import { useActor, useRecords } from '@hooks/useRecords';
import { byName, formatInstant } from '@i18n/format';
import { online } from '@store/session';
import { accessText } from './AccessFields';
import { UserSheet } from './UserSheet';

const statusTones = { active: 'accent', deactivated: 'neutral' } as const;

/** Without a connection, the times fetched last are shown. */
function useLastSyncs() {
  const [lastSyncs, setLastSyncs] = useKept<Record<string, string>>('lastSyncs');
  useFocusEffect(
    useCallback(
      () => void online((api) => api.lastSyncs()).then(setLastSyncs, () => {}),
      [setLastSyncs],
    ),
  );
  return lastSyncs;
}

export function UsersCard() {
  const { t } = useTranslation('more');
  const records = useRecords();
  const actor = useActor();
  const lastSyncs = useLastSyncs();
  const [openId, setOpenId] = useState<string>();
  const users = records
    .all('user')
    .sort((a, b) => a.status.localeCompare(b.status) || byName(a, b));
  const opened = records.get('user', openId);

  function subtitleOf(user: User) {
    const time = lastSyncs?.[user.id];
    return time
      ? `${accessText(user)}\n${t('users.lastSync', { time: formatInstant(time) })}`
      : accessText(user);
  }

  return (
    <Card title={t('users.title')}>
      <Divided>
        {users.map((user) => (
          <ListRow
            key={user.id}
            icon="user"
            tone={statusTones[user.status]}
            title={user.id === actor.id ? t('users.you', { name: user.name }) : user.name}
            subtitle={subtitleOf(user)}
            onPress={() => setOpenId(user.id)}
            badges={
              <>
                <Badge label={t(`users.status.${user.status}`)} tone={statusTones[user.status]} />
                <PendingBadge entity="user" id={user.id} />
              </>
            }
          />
        ))}
      </Divided>
      {opened && <UserSheet user={opened} onClose={() => setOpenId(undefined)} />}
    </Card>
  );
}
