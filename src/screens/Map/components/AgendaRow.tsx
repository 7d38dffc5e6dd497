import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaEntry } from '@standmark/domain';
import { BlockRow } from '@components/block/BlockRow';
import { partyName } from '@components/orders/orderTitle';
import { Button } from '@components/shared/Button';
import { dotted } from '@components/shared/ListRow';
import { useActor, useRecords } from '@hooks/useRecords';
import { formatPeriod } from '@i18n/format';
import { go } from '@services/navigator';
import { spacing } from '@theme/tokens';

/** A block in the list. A field worker can log work on it from here once it has been started. */
export function AgendaRow({ entry, isMain }: { entry: AgendaEntry; isMain?: boolean }) {
  const { t } = useTranslation('map');
  const records = useRecords();
  const actor = useActor();
  const { id: blockId, block, period } = entry;
  const order = records.get('order', block.orderId);
  return (
    <View role="group" aria-label={block.name}>
      <BlockRow
        block={block}
        subtitle={dotted(period && formatPeriod(period), order && partyName(records, actor, order))}
        onPress={() => go.to('Block', { blockId })}
      />
      {actor.role === 'field' && block.state === 'in_progress' && (
        <Button
          kind={isMain ? 'primary' : 'inset'}
          icon="plus"
          label={t('tab.logWork')}
          onPress={() => go.to('WorkLog', { blockId })}
          style={styles.log}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ log: { marginBottom: spacing.md } });
