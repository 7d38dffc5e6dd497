import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@components/shared/ConfirmDialog';
import { ListRow } from '@components/shared/ListRow';
import { useWhileShowing } from '@hooks/useWhileShowing';
import { addNotice } from '@store/notices';
import { signOut } from '@store/session';

/** Signs out at once, or after a warning when something is unsent. Render `warning` nearby. */
export function useSignOut() {
  const { t } = useTranslation('sync');
  const count = useWhileShowing(({ pending, notSent }) => pending.length + notSent.length);
  const [isAsking, setAsking] = useState(false);
  return {
    request: () => (count > 0 ? setAsking(true) : signOut().catch(addNotice)),
    warning: isAsking && (
      <ConfirmDialog
        destructive
        title={t('signOut.title', { count })}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    ),
  };
}

export function SignOutRow() {
  const { t } = useTranslation();
  const { request, warning } = useSignOut();
  return (
    <>
      <ListRow icon="log-out" tone="neutral" title={t('action.signOut')} onPress={request} />
      {warning}
    </>
  );
}
