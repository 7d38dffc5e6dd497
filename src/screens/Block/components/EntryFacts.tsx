import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PhotoOwner, RecordOf } from '@standmark/domain';
import { PhotoStrip } from '@components/photos/PhotoStrip';
import { Card, Divider } from '@components/shared/Card';
import { Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import { useRecords } from '@hooks/useRecords';
import { formatInstant } from '@i18n/format';

interface Props {
  entry: RecordOf<PhotoOwner>;
  /** Those without a value are left out. */
  facts: [label: string, value: string | false | undefined][];
  head?: ReactNode;
  text?: string;
}

/** A log, plot or note for someone who may only read it. */
export function EntryFacts({ entry, facts, head, text }: Props) {
  const { t } = useTranslation('block');
  const company = useRecords().get('company', entry.byCompanyId);
  return (
    <Card>
      {head}
      {facts.map(([label, value]) =>
        value ? (
          <Row key={label} spread top>
            <Text ink="secondary">{label}</Text>
            <Text variant="strong" style={styles.value}>
              {value}
            </Text>
          </Row>
        ) : null,
      )}
      {text ? <Text>{text}</Text> : null}
      <PhotoStrip photoIds={entry.photoIds} />
      <Divider />
      <Text variant="caption">
        {dotted(
          t('entry.by', { name: entry.userName }),
          company?.name,
          formatInstant(entry.createdAt),
        )}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, textAlign: 'right' },
});
