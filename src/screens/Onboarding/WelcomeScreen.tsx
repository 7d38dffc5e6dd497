import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@standmark/domain';
import { Banner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Divided } from '@components/shared/Card';
import { ListRow } from '@components/shared/ListRow';
import { services } from '@store/services';
import { resumeMembership, signOut } from '@store/session';
import { Entrance } from './components/Entrance';
import { CreateCompanyScreen } from './CreateCompanyScreen';
import { InviteCodeScreen } from './InviteCodeScreen';

/** For someone who is signed in and works in no company. */
export function WelcomeScreen({ user }: { user: Account }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const [way, setWay] = useState<'create' | 'join'>();
  const back = () => setWay(undefined);
  useEffect(
    () =>
      services().signals.onForeground((isInForeground) => {
        // Without a connection the screen stays as it is.
        if (isInForeground) resumeMembership().catch(() => {});
      }),
    [],
  );
  if (way === 'create') return <CreateCompanyScreen onBack={back} />;
  if (way === 'join') return <InviteCodeScreen onBack={back} />;
  return (
    <Entrance title={t('welcome', { name: user.name })}>
      {user.status === 'deactivated' && <Banner tone="warning" message={t('deactivated')} />}
      <Divided>
        <ListRow
          icon="briefcase"
          title={t('create.title')}
          subtitle={t('create.hint')}
          onPress={() => setWay('create')}
        />
        <ListRow
          icon="key"
          tone="info"
          title={t('join.title')}
          subtitle={t('join.hint')}
          onPress={() => setWay('join')}
        />
      </Divided>
      <Button kind="secondary" label={t('common:action.signOut')} onPress={signOut} />
    </Entrance>
  );
}
