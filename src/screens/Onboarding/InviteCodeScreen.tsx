import { useTranslation } from 'react-i18next';
import { inviteCodeFields } from '@standmark/domain';
import { FormScreen } from '@components/form/FormScreen';
import { CodeField } from '@components/form/TextField';
import { Card } from '@components/shared/Card';
import { useEntryForm } from '@hooks/useEntryForm';
import { changeMembership } from '@store/session';

export function InviteCodeScreen() {
  const { t } = useTranslation('onboarding');
  const form = useEntryForm({
    schema: inviteCodeFields,
    initial: {},
    onSubmit: ({ code }) => changeMembership((api) => api.redeemInvite(code)),
  });
  return (
    <FormScreen title={t('join.title')} form={form} submitLabel={t('join.submit')}>
      <Card>
        <CodeField
          control={form.control}
          name="code"
          label={t('join.code')}
          hint={t('join.codeHint')}
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
