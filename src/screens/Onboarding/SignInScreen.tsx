import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemBanner } from '@components/shared/Banner';
import { Text } from '@components/shared/Text';
import { useAction } from '@hooks/useAction';
import { signIn, useSession } from '@store/session';
import { Entrance } from './components/Entrance';

export interface IdentityProps {
  isBusy: boolean;
  /** Call it on a press. `getIdToken` resolves with nothing when the person backs out. */
  signInWith: (getIdToken: () => Promise<string | undefined>) => void;
}

/** The buttons that get an ID token. */
export type IdentityControl = ComponentType<IdentityProps>;

export function SignInScreen({ identity: Identity }: { identity: IdentityControl }) {
  const { t } = useTranslation('onboarding');
  const endedBy = useSession((state) => state.endedBy);
  const action = useAction();
  const signInWith: IdentityProps['signInWith'] = (getIdToken) =>
    action.run(async () => {
      const idToken = await getIdToken();
      if (idToken) await signIn(idToken);
    });
  return (
    <Entrance title={t('signIn.title')}>
      <ProblemBanner error={action.error ?? endedBy} />
      <Identity isBusy={action.isBusy} signInWith={signInWith} />
      <Text variant="caption">{t('signIn.hint')}</Text>
    </Entrance>
  );
}
