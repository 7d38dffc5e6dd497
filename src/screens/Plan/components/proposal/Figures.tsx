import { useTranslation } from 'react-i18next';
import { measureWork, type NewAssignment, type WorkProposal } from '@standmark/domain';
import { blockNameOf } from '@components/plan/planText';
import { ShortList } from '@components/shared/ShortList';
import { Card, Divided } from '@components/shared/Card';
import { Column, Row } from '@components/shared/Layout';
import { ListRow } from '@components/shared/ListRow';
import { Text, type Ink } from '@components/shared/Text';
import { useRecords } from '@hooks/useRecords';
import { formatNumber } from '@i18n/format';

export const blockCountOf = (put: { blockId: string }[]) =>
  new Set(put.map(({ blockId }) => blockId)).size;

function Figure(props: { label: string; value: number; note: string; ink?: Ink }) {
  return (
    <Column gap="none" grow>
      <Text variant="label" ink="secondary">
        {props.label}
      </Text>
      <Text variant="title" ink={props.ink}>
        {formatNumber(props.value, 0)}
      </Text>
      <Text variant="caption">{props.note}</Text>
    </Column>
  );
}

/** The proposal, as edited, against the baseline, and the blocks that it had to leave out. */
export function Figures({ proposal, put }: { proposal: WorkProposal; put: NewAssignment[] }) {
  const { t } = useTranslation('plan');
  const records = useRecords();
  const { baseline, unplaced } = proposal;
  const { lateDays, km } = measureWork(proposal, put);
  const against = (value: number) => t('propose.baseline', { value: formatNumber(value, 0) });
  return (
    <>
      <Card>
        <Row top>
          <Figure
            label={t('propose.placed')}
            value={blockCountOf(put)}
            note={t('propose.of', { count: blockCountOf(proposal.put) + unplaced.length })}
          />
          <Figure
            label={t('propose.lateDays')}
            value={lateDays}
            note={against(baseline.lateDays)}
            ink={lateDays > 0 ? 'danger' : undefined}
          />
          <Figure label={t('propose.km')} value={km} note={against(baseline.km)} />
        </Row>
        <Text variant="caption">
          {t('propose.baselineHint')} {!baseline.isComplete && t('propose.baselineShort')}
        </Text>
      </Card>
      {unplaced.length > 0 && (
        <Card title={t('propose.unplaced')}>
          <ShortList items={unplaced} first={5}>
            {(shown) => (
              <Divided>
                {shown.map((each) => (
                  <ListRow
                    key={each.blockId}
                    icon="alert-triangle"
                    tone="warning"
                    title={blockNameOf(records, each)}
                    subtitle={t(`propose.reason.${each.reason}`)}
                  />
                ))}
              </Divided>
            )}
          </ShortList>
        </Card>
      )}
    </>
  );
}
