import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changes, refusal, type Order } from '@standmark/domain';
import { BoundaryImport, type ImportedBlock } from '@components/imports/BoundaryImport';
import { Button } from '@components/shared/Button';
import { EmptyState } from '@components/shared/EmptyState';
import { Row } from '@components/shared/Layout';
import { useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { newId } from '@store/services';
import { save } from '@store/workspace';
import { BlockList } from '../BlockList';
import { ButtonPair } from '../ButtonPair';
import { OrderMap } from '../OrderMap';
import { DraftScreen, EditorSteps, goToStep, leaveEditor } from './EditorSteps';

export function BlocksStep({ order }: { order: Order }) {
  const { t } = useTranslation(['orders', 'common']);
  const orderId = order.id;
  const records = useRecords();
  const names = useMemo(
    () => records.where('block', 'orderId', orderId).map(({ name }) => name),
    [records, orderId],
  );
  const [isImporting, setImporting] = useState(false);
  const [hasTriedNext, setTriedNext] = useState(false);
  const editBlock = (blockId: string) => go.to('DraftBlock', { orderId, blockId });

  async function addImported(imported: ImportedBlock[]) {
    await save(
      imported.map((block) => changes.create('block', { ...block, id: newId(), orderId })),
    );
    setImporting(false);
  }
  if (isImporting) {
    return (
      <BoundaryImport takenNames={names} onAdd={addImported} onClose={() => setImporting(false)} />
    );
  }

  const footer = (
    <ButtonPair
      error={hasTriedNext && names.length === 0 && refusal('order_needs_block')}
      other={{ label: t('editor.saveDraft'), onPress: () => leaveEditor(orderId) }}
      main={{
        icon: 'arrow-right',
        label: t('common:action.next'),
        onPress: () => (names.length > 0 ? goToStep(orderId, 'preview') : setTriedNext(true)),
      }}
    />
  );
  const above = (
    <>
      <EditorSteps current="blocks" />
      <OrderMap orderId={orderId} onPressBlock={editBlock} />
      <Row wrap>
        <Button
          grow
          kind="secondary"
          icon="plus"
          label={t('editor.addBlock')}
          onPress={() => go.to('DraftBlock', { orderId })}
        />
        <Button
          grow
          kind="secondary"
          icon="upload"
          label={t('editor.import')}
          onPress={() => setImporting(true)}
        />
      </Row>
    </>
  );
  return (
    <DraftScreen order={order} onBack={() => goToStep(orderId, 'details')} footer={footer}>
      <BlockList
        orderId={orderId}
        onPressBlock={editBlock}
        above={above}
        empty={
          <EmptyState icon="map" title={t('editor.noBlocks')} hint={t('editor.noBlocksHint')} />
        }
      />
    </DraftScreen>
  );
}
