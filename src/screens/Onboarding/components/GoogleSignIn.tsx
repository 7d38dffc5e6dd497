import { useTranslation } from 'react-i18next';
import { Banner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { googleClientId, requestGoogleIdToken } from '@services/googleIdentity';
import type { IdentityProps } from '../SignInScreen';

export function GoogleSignIn({ isBusy, signInWith }: IdentityProps) {
  const { t } = useTranslation(['onboarding', 'signIn']);
  const clientId = googleClientId();
  return (
    <>
      {!clientId && <Banner tone="danger" message={t('signIn:notSetUp')} />}
      <Button
        icon="log-in"
        label={t('signIn.google')}
        busy={isBusy}
        disabled={!clientId}
        onPress={() => clientId && signInWith(() => requestGoogleIdToken(clientId))}
      />
    </>
  );
}
