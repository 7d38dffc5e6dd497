import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PreviewBlock } from '@standmark/domain';
import { Badge } from '@components/shared/Badge';
import { Card } from '@components/shared/Card';
import { TickRow } from '@components/shared/Choices';
import { Column, Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import { ruleText } from '@hooks/problemText';
import { formatNumber } from '@i18n/format';
import { spacing } from '@theme/tokens';
import { areaText } from './amounts';

export type NamedBlock = PreviewBlock & { name: string };

interface Props {
  block: NamedBlock;
  isTicked: boolean;
  onToggle(): void;
}

export function BlockChoice({ block, isTicked, onToggle }: Props) {
  const { t } = useTranslation('imports');
  const { name, problem, sliver, repaired, closingGapM } = block;
  if (problem) {
    return (
      <Card title={name} aside={<Badge label={t('blocks.unusable')} icon="slash" tone="danger" />}>
        <Text variant="caption">{ruleText(problem)}</Text>
      </Card>
    );
  }
  const gap = closingGapM !== undefined && t('blocks.gap', { metres: formatNumber(closingGapM) });
  return (
    <Card style={styles.choice}>
      <Row>
        <Column grow>
          <TickRow
            label={name}
            hint={dotted(areaText([block]), gap)}
            checked={isTicked}
            onChange={onToggle}
          />
        </Column>
        {repaired && <Badge label={t('blocks.repaired')} icon="tool" tone="info" />}
        {sliver && <Badge label={t('blocks.sliver')} icon="minimize-2" tone="warning" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ choice: { paddingVertical: spacing.xs } });
