import { useState } from 'react';
import { Input } from '@components/form/TextField';
import { Button } from '@components/shared/Button';
import { Divided } from '@components/shared/Card';
import { ListRow } from '@components/shared/ListRow';
import { settings } from '@config/settings';
import { Root } from '@navigation/Root';
import type { IdentityProps } from '@screens/Onboarding/SignInScreen';
import { createServices } from '@services/services';
import { fetchIdToken, logins, type Login } from './logins';

const services = createServices(settings.apiUrl);

const offered = [
  { login: logins.admin, icon: 'briefcase', title: 'Contractor admin' },
  { login: logins.planner, icon: 'calendar', title: 'Planner' },
  { login: logins.field, icon: 'truck', title: 'Field worker' },
  { login: logins.inspector, icon: 'check-circle', title: 'Customer inspector' },
  { login: logins.customerAdmin, icon: 'clipboard', title: 'Customer admin' },
] as const;

function TestLogins({ isBusy, signInWith }: IdentityProps) {
  const [typed, setTyped] = useState('');
  const signInAs = (login: Login) => signInWith(() => fetchIdToken(services.http, login));
  function signInByName() {
    const name = typed.trim() || `New user ${services.newId().slice(0, 4)}`;
    signInAs({ subject: name, name });
  }
  return (
    <>
      <Divided>
        {offered.map(({ login, ...row }) => (
          <ListRow key={row.title} {...row} subtitle="Test login" onPress={() => signInAs(login)} />
        ))}
      </Divided>
      <Input
        label="Or any name"
        hint="The same name signs in as the same user again."
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={signInByName}
      />
      <Button
        kind="secondary"
        icon="user-plus"
        label="New user"
        busy={isBusy}
        onPress={signInByName}
      />
    </>
  );
}

/** The app as it ships, with test logins in place of Google. */
export const DevApp = () => <Root services={services} identity={TestLogins} />;
