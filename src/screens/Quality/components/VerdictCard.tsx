import { useTranslation } from 'react-i18next';
import type { Assessment } from '@standmark/domain';
import { VerdictRow } from '@components/quality/VerdictRow';
import { Card, Divided } from '@components/shared/Card';

export function VerdictCard({ assessment }: { assessment: Assessment }) {
  const { t } = useTranslation('quality');
  return (
    <Card title={t('assessment.verdict')}>
      <Divided>
        <VerdictRow assessment={assessment} />
      </Divided>
    </Card>
  );
}
