import { useTranslation } from 'react-i18next';
import { blockFields, changes, unitsOf } from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { FormScreen } from '@components/form/FormScreen';
import { TextField } from '@components/form/TextField';
import { Card } from '@components/shared/Card';
import { DeleteButton } from '@components/shared/DeleteButton';
import { MapBeside, useRoomForMap } from '@components/shared/MapBeside';
import { useRecordForm } from '@hooks/useRecordForm';
import { useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { save } from '@store/workspace';
import { CrewFields } from './components/editor/CrewFields';
import { AreaField, BoundaryField } from './components/editor/SiteFields';

/** Adds a block to a draft, or edits one. */
export function DraftBlockScreen({ orderId, blockId, fixChangeId }: ScreenParams['DraftBlock']) {
  const { t } = useTranslation('orders');
  const order = useRecords().get('order', orderId);
  const units = order ? unitsOf[order.workType] : [];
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
  const hasRoom = useRoomForMap();
  const boundary = <BoundaryField form={form} orderId={orderId} fills={hasRoom} />;
  return (
    <MapBeside map={hasRoom && boundary}>
      <FormScreen
        title={t(blockId || fixChangeId ? 'block.editTitle' : 'block.newTitle')}
        actions={
          record && (
            <DeleteButton
              label={t('block.remove')}
              title={t('block.removeTitle', { name: record.name })}
              onConfirm={() => save(changes.remove('block', record.id), fixChangeId).then(go.back)}
            />
          )
        }
        form={form}
        submitLabel={t('block.save')}
      >
        <Card>
          <TextField control={form.control} name="name" label={t('block.name')} />
        </Card>
        {!hasRoom && boundary}
        <AreaField form={form} />
        <CrewFields form={form} units={units} />
      </FormScreen>
    </MapBeside>
  );
}
