import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changes, userFields, type User } from '@standmark/domain';
import { FormSheet } from '@components/form/FormSheet';
import { TextField } from '@components/form/TextField';
import { Card, Divided } from '@components/shared/Card';
import { ListRow } from '@components/shared/ListRow';
import { PendingBadge } from '@components/status/StateBadges';
import { useEntryForm } from '@hooks/useEntryForm';
import { useMember } from '@hooks/useRecords';
import { save } from '@store/workspace';
import { accessText } from './AccessFields';

const nameField = userFields.pick({ name: true });

function NameSheet({ user, onClose }: { user: User; onClose: () => void }) {
  const { t } = useTranslation('more');
  const form = useEntryForm({
    schema: nameField,
    initial: user,
    onSubmit: (values) => save(changes.update('user', user, values)),
    onDone: onClose,
  });
  return (
    <FormSheet title={t('profile.title')} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('profile.name')}
        hint={t('profile.hint')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function ProfileCard() {
  const { user } = useMember();
  const [isEditing, setEditing] = useState(false);
  return (
    <Card>
      <Divided>
        <ListRow
          icon="user"
          title={user.name}
          subtitle={accessText(user)}
          badges={<PendingBadge entity="user" id={user.id} />}
          onPress={() => setEditing(true)}
        />
      </Divided>
      {isEditing && <NameSheet user={user} onClose={() => setEditing(false)} />}
    </Card>
  );
}
