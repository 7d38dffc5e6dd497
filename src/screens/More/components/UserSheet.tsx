import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changes, type User } from '@standmark/domain';
import { FormSheet } from '@components/form/FormSheet';
import { Banner, ProblemBanner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { ConfirmDialog } from '@components/shared/ConfirmDialog';
import { useAction } from '@hooks/useAction';
import { useEntryForm } from '@hooks/useEntryForm';
import { useMember } from '@hooks/useRecords';
import { save } from '@store/workspace';
import { AccessFields, accessFields, accessToStore } from './AccessFields';

export function UserSheet({ user, onClose }: { user: User; onClose: () => void }) {
  const { t } = useTranslation('more');
  const { actor, company } = useMember();
  const [isAsking, setAsking] = useState(false);
  const reactivation = useAction();
  const form = useEntryForm({
    schema: accessFields,
    initial: { modules: company.modules, ...user },
    seen: user,
    onSubmit: (values, seen = user) =>
      save(changes.update('user', seen, accessToStore(values, company))),
    onDone: onClose,
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const setStatus = (status: User['status']) =>
    save(changes.update('user', user, { status })).then(onClose);
  const invitesWarning = user.role === 'admin' && user.id !== actor.id && (
    <Banner tone="warning" message={t('users.withdrawsInvites')} />
  );
  return (
    <>
      <FormSheet title={user.name} form={form} onClose={onClose}>
        <AccessFields control={form.control} company={company} />
        {role !== 'admin' && invitesWarning}
        <ProblemBanner error={reactivation.error} />
        {user.status === 'active' ? (
          <Button
            kind="secondary"
            icon="user-x"
            label={t('users.deactivate')}
            onPress={() => setAsking(true)}
          />
        ) : (
          <Button
            kind="secondary"
            icon="user-check"
            label={t('users.reactivate')}
            onPress={() => reactivation.run(() => setStatus('active'))}
          />
        )}
      </FormSheet>
      {isAsking && (
        <ConfirmDialog
          destructive
          title={t('users.deactivateTitle', { name: user.name })}
          message={t('users.deactivateMessage')}
          confirmLabel={t('users.deactivate')}
          onConfirm={() => setStatus('deactivated')}
          onClose={() => setAsking(false)}
        >
          {invitesWarning}
        </ConfirmDialog>
      )}
    </>
  );
}
