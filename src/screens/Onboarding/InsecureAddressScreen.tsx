import { useTranslation } from 'react-i18next';
import { Banner } from '@components/shared/Banner';
import { Text } from '@components/shared/Text';
import { Entrance } from './components/Entrance';

export function InsecureAddressScreen({ address }: { address: string }) {
  const { t } = useTranslation('signIn');
  const message = address ? t('insecure.message', { address }) : t('insecure.missing');
  return (
    <Entrance title={t('insecure.title')}>
      <Banner tone="danger" icon="unlock" message={message} />
      <Text variant="caption">{t('insecure.hint')}</Text>
    </Entrance>
  );
}
