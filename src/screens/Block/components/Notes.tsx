import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { newestFirst, type Note } from '@standmark/domain';
import { Badge } from '@components/shared/Badge';
import { Button } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { Icon, IconDisc } from '@components/shared/Icon';
import { Column, Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { Tappable } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import { PendingBadge } from '@components/status/StateBadges';
import { useRecords } from '@hooks/useRecords';
import { formatInstant } from '@i18n/format';
import { go } from '@services/navigator';
import { noteLook } from '@theme/looks';
import { spacing } from '@theme/tokens';
import type { Site } from '../hooks/useSite';
import { Entries } from './Entries';

function NoteRow({ note }: { note: Note }) {
  const { t } = useTranslation(['block', 'common']);
  return (
    <Tappable
      onPress={() => go.to('Note', { blockId: note.blockId, noteId: note.id })}
      style={styles.row}
    >
      <IconDisc {...noteLook(note.kind)} />
      <Column gap="xs" grow>
        <Text numberOfLines={6}>{note.text}</Text>
        <Row wrap gap="xs">
          <Text variant="caption">
            {dotted(
              note.kind && t(`common:noteKind.${note.kind}`),
              note.lat !== undefined && t('note.pinned'),
              note.userName,
              formatInstant(note.createdAt),
            )}
          </Text>
          {note.internal && <Badge icon="lock" label={t('note.internal')} />}
          <PendingBadge entity="note" id={note.id} />
        </Row>
      </Column>
      <Icon name="chevron-right" ink="secondary" />
    </Tappable>
  );
}

export function Notes({ block, order }: Site) {
  const { t } = useTranslation('block');
  const notes = useRecords().where('note', 'blockId', block.id).sort(newestFirst);
  const isOpen = order.status !== 'rejected';
  if (!isOpen && notes.length === 0) return null;
  return (
    <Card title={t('note.list')} testID="notes">
      <Entries
        entries={notes}
        renderEntry={(note) => <NoteRow note={note} />}
        empty={t('note.none')}
      />
      {isOpen && (
        <Button
          kind="secondary"
          icon="plus"
          label={t('note.add')}
          onPress={() => go.to('Note', { blockId: block.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
