import { useTranslation } from 'react-i18next';
import { isPlanner } from '@standmark/domain';
import { Card, Divided } from '@components/shared/Card';
import { ListRow } from '@components/shared/ListRow';
import { TabScreen } from '@components/status/TabScreen';
import { useActor } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { signOut } from '@store/session';

export function MoreScreen() {
  const { t } = useTranslation(['common', 'resources']);
  const actor = useActor();
  return (
    <TabScreen title={t('tab.More')}>
      <Card>
        <Divided>
          {isPlanner(actor) && (
            <ListRow
              icon="truck"
              title={t('resources:title')}
              onPress={() => go.select('Resources')}
            />
          )}
          <ListRow icon="log-out" tone="neutral" title={t('action.signOut')} onPress={signOut} />
        </Divided>
      </Card>
    </TabScreen>
  );
}
