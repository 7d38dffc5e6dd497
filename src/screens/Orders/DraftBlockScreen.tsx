import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { blockFields, changes, unitsOf } from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { FormScreen } from '@components/form/FormScreen';
import { IconButton } from '@components/shared/Button';
import { ConfirmDialog } from '@components/shared/ConfirmDialog';
import { useRecordForm } from '@hooks/useRecordForm';
import { useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { save } from '@store/workspace';
import { CrewFields } from './components/editor/CrewFields';
import { SiteFields } from './components/editor/SiteFields';

/** Adds a block to a draft, or edits one. */
export function DraftBlockScreen({ orderId, blockId, fixChangeId }: ScreenParams['DraftBlock']) {
  const { t } = useTranslation(['orders', 'common']);
  const order = useRecords().get('order', orderId);
  const units = order ? unitsOf[order.workType] : [];
  const [isDeleting, setDeleting] = useState(false);
  const form = useRecordForm({
    entity: 'block',
    schema: blockFields,
    recordId: blockId,
    fixChangeId,
    defaults: { name: '', boundary: [] },
    parent: { orderId },
    onSaved: go.back,
  });
  const { record } = form;
  return (
    <FormScreen
      title={t(blockId || fixChangeId ? 'block.editTitle' : 'block.newTitle')}
      actions={
        record && (
          <IconButton icon="trash-2" label={t('block.remove')} onPress={() => setDeleting(true)} />
        )
      }
      form={form}
      submitLabel={t('block.save')}
    >
      <SiteFields form={form} orderId={orderId} />
      <CrewFields form={form} units={units} />
      {isDeleting && record && (
        <ConfirmDialog
          destructive
          title={t('block.removeTitle', { name: record.name })}
          confirmLabel={t('common:action.delete')}
          onConfirm={() => save(changes.remove('block', record.id), fixChangeId).then(go.back)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
