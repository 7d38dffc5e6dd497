import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mayLeaveCompany } from '@standmark/domain';
import { Button } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { ConfirmDialog } from '@components/shared/ConfirmDialog';
import { ListRow } from '@components/shared/ListRow';
import { Screen } from '@components/shared/Screen';
import { useMember, useRecords } from '@hooks/useRecords';
import { changeMembership } from '@store/session';
import { CompanyCard } from './components/CompanyCard';
import { NewInviteSheet, OpenInvitesCard } from './components/Invites';
import { UsersCard } from './components/UsersCard';

function LeaveCard() {
  const { t } = useTranslation('more');
  const { company } = useMember();
  const [isAsking, setAsking] = useState(false);
  if (!mayLeaveCompany(useRecords(), company.id)) return null;
  return (
    <Card>
      <Divided>
        <ListRow
          icon="log-out"
          tone="danger"
          title={t('company.leave')}
          subtitle={t('company.leaveHint')}
          onPress={() => setAsking(true)}
        />
      </Divided>
      {isAsking && (
        <ConfirmDialog
          destructive
          title={t('company.leaveTitle', { name: company.name })}
          message={t('company.leaveMessage')}
          confirmLabel={t('company.leaveConfirm')}
          onConfirm={() => changeMembership((api) => api.leaveCompany(company.id))}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

export function CompanyScreen() {
  const { t } = useTranslation('more');
  const [isInviting, setInviting] = useState(false);
  return (
    <Screen
      title={t('company.title')}
      footer={
        <Button icon="user-plus" label={t('invites.invite')} onPress={() => setInviting(true)} />
      }
    >
      <CompanyCard />
      <UsersCard />
      <OpenInvitesCard />
      <LeaveCard />
      {isInviting && <NewInviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
