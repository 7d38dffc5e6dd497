import { useTranslation } from 'react-i18next';
import { blockProgress, type Block, type ProgressLine } from '@standmark/domain';
import { BlockBadge } from '@components/block/BlockRow';
import { quantityText } from '@components/block/quantityText';
import { Card } from '@components/shared/Card';
import { Column, Row } from '@components/shared/Layout';
import { ProgressBar } from '@components/shared/Progress';
import { Text } from '@components/shared/Text';
import { PendingBadge } from '@components/status/StateBadges';
import { useRecords } from '@hooks/useRecords';
import { formatNumber } from '@i18n/format';
import { stageLooks } from './stageLooks';

function Line({ unit, stage, logged, expected, share }: ProgressLine) {
  const { t } = useTranslation(['block', 'common']);
  const label = t(stage ? `common:stage.${stage}` : `progress.${unit}`);
  return (
    <Column gap="sm">
      <Row spread>
        <Text ink="secondary">{label}</Text>
        <Text variant="control">
          {expected === undefined
            ? quantityText(logged, unit)
            : `${formatNumber(logged)} / ${quantityText(expected, unit)}`}
        </Text>
      </Row>
      {share !== undefined && (
        <ProgressBar label={label} share={share} tone={stage && stageLooks[stage].tone} />
      )}
    </Column>
  );
}

export function ProgressCard({ block }: { block: Block }) {
  const { t } = useTranslation('block');
  const badges = (
    <Row gap="xs">
      <PendingBadge entity="block" id={block.id} />
      <BlockBadge block={block} />
    </Row>
  );
  return (
    <Card title={t('progress.title')} aside={badges} testID="progress">
      {blockProgress(useRecords(), block).map((line) => (
        <Line key={line.stage ?? line.unit} {...line} />
      ))}
    </Card>
  );
}
