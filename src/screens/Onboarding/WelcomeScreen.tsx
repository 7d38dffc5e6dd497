import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@standmark/domain';
import { Banner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Divided } from '@components/shared/Card';
import { ListRow } from '@components/shared/ListRow';
import { services } from '@store/services';
import { resumeMembership, signOut } from '@store/session';
import { Entrance } from './components/Entrance';

interface Props {
  user: Account;
  onOpen: (screen: 'CreateCompany' | 'InviteCode') => void;
}

export function WelcomeScreen({ user, onOpen }: Props) {
  const { t } = useTranslation(['onboarding', 'common']);
  useEffect(
    () =>
      services().signals.onForeground((isInForeground) => {
        // Without a connection the screen stays as it is.
        if (isInForeground) resumeMembership().catch(() => {});
      }),
    [],
  );
  return (
    <Entrance title={t('welcome', { name: user.name })}>
      {user.status === 'deactivated' && <Banner tone="warning" message={t('deactivated')} />}
      <Divided>
        <ListRow
          icon="briefcase"
          title={t('create.title')}
          subtitle={t('create.hint')}
          onPress={() => onOpen('CreateCompany')}
        />
        <ListRow
          icon="key"
          tone="info"
          title={t('join.title')}
          subtitle={t('join.hint')}
          onPress={() => onOpen('InviteCode')}
        />
      </Divided>
      <Button kind="secondary" label={t('common:action.signOut')} onPress={signOut} />
    </Entrance>
  );
}
