import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { flagsOf, type Block, type Placement } from '@standmark/domain';
import { Field } from '@components/form/Field';
import { FlagBadges } from '@components/plan/FlagBadges';
import { sizeAndDue } from '@components/plan/planText';
import { ShortList } from '@components/shared/ShortList';
import { Button, IconButton } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { toggled } from '@components/shared/Choices';
import { Column, Row } from '@components/shared/Layout';
import { dotted, ListRow } from '@components/shared/ListRow';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { formatPeriod } from '@i18n/format';
import { go } from '@services/navigator';
import { blockStateLooks } from '@theme/looks';
import { spacing } from '@theme/tokens';
import { BlockChooser } from './BlockChooser';

interface Props {
  blocks: Block[];
  placements: Placement[];
  error?: string;
  /** Left out when the block is fixed. */
  onChange?: (blockIds: string[]) => void;
}

/** The blocks of the Assign form, each with what its dates would mean. */
export function ChosenBlocks({ blocks, placements, error, onChange }: Props) {
  const { t } = useTranslation('plan');
  const records = useRecords();
  const today = useToday();
  const [isChoosing, setChoosing] = useState(false);
  const ids = blocks.map(({ id }) => id);

  function rowOf(block: Block, index: number) {
    const order = records.get('order', block.orderId);
    const work = placements[index];
    // Overlaps have a warning of their own, by the dates.
    const flags = work
      ? flagsOf(records, work, today).filter(({ kind }) => kind !== 'overlap')
      : [];
    return (
      <Column key={block.id} gap="none">
        <ListRow
          icon="grid"
          tone={blockStateLooks[block.state].tone}
          title={block.name}
          subtitle={dotted(
            blocks.length > 1 && work && formatPeriod(work),
            order && sizeAndDue({ block, order }),
          )}
          onPress={onChange ? undefined : () => go.to('Block', { blockId: block.id })}
          aside={
            onChange && (
              <IconButton
                kind="quiet"
                icon="x"
                label={t('assign.drop', { name: block.name })}
                onPress={() => onChange(toggled(ids, block.id))}
              />
            )
          }
        />
        <Row wrap style={flags.length > 0 && styles.flags}>
          <FlagBadges records={records} flags={flags} />
        </Row>
      </Column>
    );
  }

  return (
    <Card>
      <Field label={t('assign.blocks')} error={error}>
        <ShortList items={blocks} first={4}>
          {(shown) => shown.map(rowOf)}
        </ShortList>
        {onChange && (
          <Button
            kind="inset"
            icon="plus"
            label={t('assign.choose')}
            onPress={() => setChoosing(true)}
          />
        )}
      </Field>
      {isChoosing && onChange && (
        <BlockChooser chosen={ids} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  flags: { paddingBottom: spacing.sm },
});
