import { useTranslation } from 'react-i18next';
import { useNews } from '@components/news/useNews';
import { NewsLines } from '@components/news/WhatsNew';
import { Button } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { EmptyState } from '@components/shared/EmptyState';
import { Screen } from '@components/shared/Screen';

/** What is new, beside the list on a wide screen until an order is opened. */
export function OrdersRestingPane() {
  const { t } = useTranslation('news');
  const { lines, open, markAllSeen } = useNews();
  return (
    <Screen title={t('title')}>
      {lines.length === 0 ? (
        <EmptyState icon="bell" title={t('none.title')} hint={t('none.hint')} />
      ) : (
        <Card testID="whats-new">
          <NewsLines lines={lines} first={10} onOpen={open} />
          <Button kind="secondary" icon="check" label={t('markSeen')} onPress={markAllSeen} />
        </Card>
      )}
    </Screen>
  );
}
