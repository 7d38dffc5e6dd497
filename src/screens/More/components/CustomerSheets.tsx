import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  changes,
  linkCodeFields,
  managedCustomerFields,
  type Company,
  type Invite,
} from '@standmark/domain';
import { FormSheet } from '@components/form/FormSheet';
import { CodeField, TextField } from '@components/form/TextField';
import { ProblemBanner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Divider } from '@components/shared/Card';
import { Text } from '@components/shared/Text';
import { useAction } from '@hooks/useAction';
import { useEntryForm } from '@hooks/useEntryForm';
import { changeOnline } from '@store/session';
import { save } from '@store/workspace';
import { InviteSheet, useOpenInvites } from './Invites';

export function LinkCustomerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('more');
  const form = useEntryForm({
    schema: linkCodeFields,
    initial: {},
    onSubmit: ({ linkCode }) => changeOnline((api) => api.linkCustomer(linkCode)),
    onDone: onClose,
  });
  return (
    <FormSheet
      title={t('customers.link')}
      form={form}
      submitLabel={t('customers.linkSubmit')}
      onClose={onClose}
    >
      <CodeField
        control={form.control}
        name="linkCode"
        label={t('linkCode.title')}
        hint={t('customers.linkHint')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

function HandOver({ customerId }: { customerId: string }) {
  const { t } = useTranslation('more');
  const [open] = useOpenInvites(customerId);
  const [shown, setShown] = useState<Invite>();
  const action = useAction();
  const show = async () =>
    setShown(
      open ?? (await changeOnline((api) => api.createInvite({ role: 'admin', customerId }))),
    );
  return (
    <>
      <Divider />
      <Text variant="caption">{t('customers.handOverHint')}</Text>
      <ProblemBanner error={action.error} />
      <Button
        kind="secondary"
        icon="key"
        label={t('customers.handOver')}
        busy={action.isBusy}
        onPress={() => action.run(show)}
      />
      {shown && <InviteSheet invite={shown} onClose={() => setShown(undefined)} />}
    </>
  );
}

const customerFields = managedCustomerFields.omit({ country: true });

/** Adds a customer that has no account or, given one, edits it and hands it over. */
export function ManagedCustomerSheet({
  customer,
  onClose,
}: {
  customer?: Company;
  onClose: () => void;
}) {
  const { t } = useTranslation(['more', 'onboarding']);
  const form = useEntryForm({
    schema: customerFields,
    initial: customer ?? {},
    seen: customer,
    onDone: onClose,
    onSubmit: (values, seen) =>
      seen
        ? save(changes.update('company', seen, values))
        : changeOnline((api) => api.addCustomer(values)),
  });
  return (
    <FormSheet
      title={customer?.name ?? t('customers.add')}
      form={form}
      submitLabel={customer ? undefined : t('customers.addSubmit')}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('customers.name')} />
      <TextField
        optional
        control={form.control}
        name="businessId"
        label={t('onboarding:company.businessId')}
        autoCorrect={false}
      />
      {customer ? (
        <HandOver customerId={customer.id} />
      ) : (
        <Text variant="caption">{t('customers.addHint')}</Text>
      )}
    </FormSheet>
  );
}
