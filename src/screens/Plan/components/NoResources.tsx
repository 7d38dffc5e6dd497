import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/shared/EmptyState';
import { go } from '@services/navigator';

export function NoResources() {
  const { t } = useTranslation('resources');
  return (
    <EmptyState
      icon="truck"
      title={t('empty')}
      hint={t('emptyHint')}
      action={{ icon: 'plus', label: t('add'), onPress: () => go.to('Resource') }}
    />
  );
}
