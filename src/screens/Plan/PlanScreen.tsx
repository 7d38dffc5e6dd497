import { useTranslation } from 'react-i18next';
import { TabScreen } from '@components/status/TabScreen';

export function PlanScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('tab.Plan')} />;
}
