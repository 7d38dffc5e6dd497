import { useTranslation } from 'react-i18next';
import { TabScreen } from '@components/status/TabScreen';

export function MapScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('tab.Map')} />;
}
