import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  changes,
  isContractor,
  isLiveOrder,
  isShelved,
  mayPlanBlock,
  reasonFields,
  type Block,
} from '@standmark/domain';
import { FormSheet } from '@components/form/FormSheet';
import { TextField } from '@components/form/TextField';
import { ActionMenu } from '@components/shared/ActionMenu';
import { Text } from '@components/shared/Text';
import { useEntryForm } from '@hooks/useEntryForm';
import { useActor } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { save } from '@store/workspace';
import type { Site } from '../hooks/useSite';

function ShelveSheet({ block, onClose }: { block: Block; onClose: () => void }) {
  const { t } = useTranslation('block');
  const form = useEntryForm({
    schema: reasonFields,
    initial: {},
    draftKey: `draft:shelving:${block.id}`,
    onSubmit: ({ reason }) => save(changes.shelveBlock(block.id, reason)),
    onDone: onClose,
  });
  return (
    <FormSheet
      title={t('shelving.title', { name: block.name })}
      onClose={onClose}
      form={form}
      submitLabel={t('shelving.confirm')}
    >
      <Text>{t('shelving.message')}</Text>
      <TextField multiline control={form.control} name="reason" label={t('shelving.reason')} />
    </FormSheet>
  );
}

export function BlockMenu({ block, order }: Site) {
  const { t } = useTranslation('block');
  const actor = useActor();
  const [isShelving, setShelving] = useState(false);
  const blockId = block.id;
  const mayPlan = mayPlanBlock(actor, block, order) && !isShelved(block);
  const takesMachineFiles =
    isContractor(actor) && isLiveOrder(order) && order.workType === 'harvesting';
  return (
    <>
      <ActionMenu
        title={block.name}
        actions={[
          order.status !== 'rejected' && {
            icon: 'message-square',
            title: t('note.add'),
            onPress: () => go.to('Note', { blockId }),
          },
          takesMachineFiles && {
            icon: 'upload',
            title: t('importMachineFile'),
            onPress: () => go.to('MachineFile', { blockId }),
          },
          mayPlan &&
            block.state !== 'open' && {
              icon: 'calendar',
              title: t('info.assignAnother'),
              onPress: () => go.to('Assign', { blockIds: blockId }),
            },
          mayPlan && {
            icon: 'pause-circle',
            tone: 'warning',
            title: t('shelving.action'),
            onPress: () => setShelving(true),
          },
        ]}
      />
      {isShelving && <ShelveSheet block={block} onClose={() => setShelving(false)} />}
    </>
  );
}
