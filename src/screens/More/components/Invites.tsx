import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changes, isOpenInvite, type Invite } from '@standmark/domain';
import { FormSheet } from '@components/form/FormSheet';
import { ProblemBanner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { dotted, ListRow } from '@components/shared/ListRow';
import { Sheet } from '@components/shared/Sheet';
import { Text } from '@components/shared/Text';
import { useAction } from '@hooks/useAction';
import { useEntryForm } from '@hooks/useEntryForm';
import { useMember, useRecords } from '@hooks/useRecords';
import { useThisMinute } from '@hooks/useToday';
import { formatDay, formatInstant } from '@i18n/format';
import { changeOnline } from '@store/session';
import { save } from '@store/workspace';
import { AccessFields, accessFields, accessText, accessToStore } from './AccessFields';
import { Code } from './Code';

export function useOpenInvites(companyId: string) {
  const now = useThisMinute();
  return useRecords()
    .where('invite', 'companyId', companyId)
    .filter((invite) => isOpenInvite(invite, now))
    .sort((a, b) => b.expiresAt.localeCompare(a.expiresAt));
}

export function InviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const { t } = useTranslation(['more', 'common']);
  const action = useAction();
  const withdraw = () => action.run(() => save(changes.remove('invite', invite.id)).then(onClose));
  return (
    <Sheet
      title={t('invites.code')}
      onClose={onClose}
      footer={<Button label={t('common:action.done')} onPress={onClose} />}
    >
      <Code code={invite.code} />
      <Text variant="strong">{accessText(invite)}</Text>
      <Text ink="secondary">{t('invites.hint', { time: formatInstant(invite.expiresAt) })}</Text>
      <ProblemBanner error={action.error} />
      <Button kind="secondary" icon="trash-2" label={t('invites.withdraw')} onPress={withdraw} />
    </Sheet>
  );
}

export function NewInviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('more');
  const { company } = useMember();
  const [invite, setInvite] = useState<Invite>();
  const form = useEntryForm({
    schema: accessFields,
    initial: {
      role: company.kind === 'contractor' ? 'field' : 'customer_inspector',
      modules: company.modules,
    },
    onSubmit: (values) =>
      changeOnline((api) => api.createInvite(accessToStore(values, company))).then(setInvite),
  });
  if (invite) return <InviteSheet invite={invite} onClose={onClose} />;
  return (
    <FormSheet
      title={t('invites.invite')}
      form={form}
      submitLabel={t('invites.create')}
      onClose={onClose}
    >
      <AccessFields control={form.control} company={company} />
    </FormSheet>
  );
}

export function OpenInvitesCard() {
  const { t } = useTranslation('more');
  const invites = useOpenInvites(useMember().company.id);
  const [openId, setOpenId] = useState<string>();
  const opened = invites.find(({ id }) => id === openId);
  if (invites.length === 0) return null;
  return (
    <Card title={t('invites.title')}>
      <Divided>
        {invites.map((invite) => (
          <ListRow
            key={invite.id}
            icon="key"
            tone="info"
            title={invite.code}
            subtitle={dotted(
              accessText(invite),
              t('invites.expires', { time: formatDay(invite.expiresAt) }),
            )}
            onPress={() => setOpenId(invite.id)}
          />
        ))}
      </Divided>
      {opened && <InviteSheet invite={opened} onClose={() => setOpenId(undefined)} />}
    </Card>
  );
}
