import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { partnersOf } from '@standmark/domain';
import { Button } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { ConfirmDialog } from '@components/shared/ConfirmDialog';
import { ListRow } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import { useMember, useRecords } from '@hooks/useRecords';
import { byName } from '@i18n/format';
import { changeOnline } from '@store/session';
import { Code } from './Code';

/** A customer's link code, and the contractors that have used one. */
export function LinkCodeCard() {
  const { t } = useTranslation('more');
  const { actor, company } = useMember();
  const contractors = partnersOf(useRecords(), actor).sort(byName);
  const [isAsking, setAsking] = useState(false);
  return (
    <Card title={t('linkCode.title')}>
      <Code code={company.linkCode ?? ''} />
      <Text variant="caption">{t('linkCode.hint')}</Text>
      <Button
        kind="secondary"
        icon="refresh-cw"
        label={t('linkCode.replace')}
        onPress={() => setAsking(true)}
      />
      {contractors.length > 0 && (
        <Divided>
          {contractors.map(({ id, name }) => (
            <ListRow key={id} icon="link" title={name} subtitle={t('linkCode.linked')} />
          ))}
        </Divided>
      )}
      {isAsking && (
        <ConfirmDialog
          title={t('linkCode.replaceTitle')}
          message={t('linkCode.replaceMessage')}
          confirmLabel={t('linkCode.confirm')}
          onConfirm={() => changeOnline((api) => api.replaceLinkCode(company.id))}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
