import { useTranslation } from 'react-i18next';
import { Banner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Row } from '@components/shared/Layout';
import { ProgressDial } from '@components/shared/Progress';
import { Text } from '@components/shared/Text';
import { useSignOut } from '@components/sync/SignOutRow';
import { syncNow, useWorkspace } from '@store/workspace';
import { Entrance } from './components/Entrance';

export function FirstSyncScreen() {
  const { t } = useTranslation(['onboarding', 'common']);
  const { progress, obstacle } = useWorkspace();
  const signOut = useSignOut();
  return (
    <Entrance title={t('firstSync.title')}>
      <Row gap="lg">
        <ProgressDial share={progress} label={t('firstSync.title')}>
          <Text variant="strong">
            {t('firstSync.percent', { percent: Math.floor(progress * 100) })}
          </Text>
        </ProgressDial>
        <Text ink="secondary">{t('firstSync.hint')}</Text>
      </Row>
      {obstacle && (
        <>
          <Banner
            tone="warning"
            message={t(`firstSync.${obstacle}`)}
            action={{ label: t('common:action.retry'), onPress: syncNow }}
          />
          <Button kind="secondary" label={t('common:action.signOut')} onPress={signOut.request} />
          {signOut.warning}
        </>
      )}
    </Entrance>
  );
}
