import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasWork, isAdmin, isCustomer, isPlanner, mayLinkCustomers } from '@standmark/domain';
import { Banner } from '@components/shared/Banner';
import { Card, Divided } from '@components/shared/Card';
import { ListRow } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import { TabScreen } from '@components/status/TabScreen';
import { SignOutRow } from '@components/sync/SignOutRow';
import { SyncCard } from '@components/sync/SyncCard';
import { useActor } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { LinkCodeCard } from './components/LinkCodeCard';
import { ProfileCard } from './components/ProfileCard';

export function MoreScreen() {
  const { t } = useTranslation(['more', 'common', 'resources']);
  const actor = useActor();
  return (
    <TabScreen title={t('common:tab.More')}>
      {!hasWork(actor) && <Banner tone="warning" message={t('noWork')} />}
      <ProfileCard />
      <SyncCard />
      {hasWork(actor) && (
        <Card>
          <Divided>
            {isAdmin(actor) && (
              <ListRow
                icon="users"
                title={t('company.title')}
                subtitle={t('rows.company')}
                onPress={() => go.select('Company')}
              />
            )}
            {isPlanner(actor) && (
              <ListRow
                icon="truck"
                tone="warning"
                title={t('resources:title')}
                subtitle={t('rows.resources')}
                onPress={() => go.select('Resources')}
              />
            )}
            {mayLinkCustomers(actor) && (
              <ListRow
                icon="link"
                tone="info"
                title={t('customers.title')}
                subtitle={t('rows.customers')}
                onPress={() => go.select('Customers')}
              />
            )}
            <ListRow
              icon="download"
              tone="violet"
              title={t('rows.exports')}
              subtitle={t('rows.exportsHint')}
              onPress={() => go.select('Exports')}
            />
          </Divided>
        </Card>
      )}
      {isCustomer(actor) && <LinkCodeCard />}
      <Card>
        <Divided>
          <SignOutRow />
        </Divided>
      </Card>
      <Text variant="caption" style={styles.version}>
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
