import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  isProposalStale,
  planChange,
  type ProposalRequest,
  type WorkProposal,
} from '@standmark/domain';
import { editPlan } from '@components/plan/planEdits';
import { Banner, ProblemBanner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { Column } from '@components/shared/Layout';
import { ProgressDial } from '@components/shared/Progress';
import { Screen, type ScreenProps } from '@components/shared/Screen';
import { Text } from '@components/shared/Text';
import { useAction } from '@hooks/useAction';
import { useRecords } from '@hooks/useRecords';
import { formatNumber } from '@i18n/format';
import { go } from '@services/navigator';
import { sizes, spacing } from '@theme/tokens';
import { useProposal } from '../../hooks/useProposal';
import { blockCountOf, Figures } from './Figures';
import { Preview } from './Preview';
import { Progress } from './Steps';

interface Props extends Pick<ScreenProps, 'title' | 'subtitle' | 'onBack'> {
  onAgain: () => void;
}

function Result({ proposal, onAgain, ...screen }: Props & { proposal: WorkProposal }) {
  const { t } = useTranslation('plan');
  const records = useRecords();
  const action = useAction();
  const [put, setPut] = useState(proposal.put);
  const [isApplied, setApplied] = useState(false);
  const isOpen = !action.isBusy && !isApplied;
  const isStale = useMemo(
    () => isOpen && isProposalStale(records, proposal),
    [isOpen, records, proposal],
  );

  async function apply() {
    await editPlan(() => ({
      edit: { put },
      change: planChange(proposal.seen, { put }),
      message: t('edited.applied', { count: blockCountOf(put) }),
    }));
    setApplied(true);
    go.back();
  }

  const footer = (
    <Column gap="sm" style={styles.footer}>
      {isStale ? (
        <>
          <Banner tone="danger" message={t('propose.stale')} />
          <Button icon="refresh-cw" label={t('propose.again')} onPress={onAgain} />
        </>
      ) : (
        <>
          <ProblemBanner error={action.error} />
          <Button
            icon="check"
            label={t('propose.apply')}
            busy={action.isBusy}
            disabled={put.length === 0}
            onPress={() => action.run(apply)}
          />
        </>
      )}
    </Column>
  );
  return (
    <Screen {...screen} fullWidth footer={footer}>
      <Progress step="preview" />
      <Figures proposal={proposal} put={put} />
      <Preview proposal={proposal} put={put} onEdit={setPut} />
    </Screen>
  );
}

/** Searches for a plan, and then shows it. */
export function PreviewStep({ request, onAgain, ...screen }: Props & { request: ProposalRequest }) {
  const { t } = useTranslation(['plan', 'common']);
  const [asked] = useState(request);
  const { progress, proposal, error } = useProposal(asked);
  if (proposal) return <Result {...screen} proposal={proposal} onAgain={onAgain} />;
  return (
    <Screen
      {...screen}
      footer={<Button kind="secondary" label={t('common:action.cancel')} onPress={screen.onBack} />}
    >
      <Progress step="preview" />
      <ProblemBanner error={error} />
      {!error && (
        <Card style={styles.waiting}>
          <ProgressDial size={144} share={progress} label={t('propose.running')}>
            <Text variant="heading">
              {formatNumber(100 * progress, 0)} {t('common:unit.percent')}
            </Text>
          </ProgressDial>
          <Text variant="strong">{t('propose.running')}</Text>
          <Text variant="caption">{t('propose.runningHint')}</Text>
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  waiting: { alignItems: 'center', paddingVertical: spacing.xxl },
  footer: { width: '100%', maxWidth: sizes.readable - 2 * spacing.lg, alignSelf: 'center' },
});
