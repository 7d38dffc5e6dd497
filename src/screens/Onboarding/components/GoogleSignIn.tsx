import { useTranslation } from 'react-i18next';
import { Button } from '@components/shared/Button';
import { requestGoogleIdToken } from '@services/googleIdentity';
import type { IdentityProps } from '../SignInScreen';

export function GoogleSignIn({ isBusy, signInWith }: IdentityProps) {
  const { t } = useTranslation('onboarding');
  return (
    <Button
      icon="log-in"
      label={t('signIn.google')}
      busy={isBusy}
      onPress={() => signInWith(requestGoogleIdToken)}
    />
  );
}
