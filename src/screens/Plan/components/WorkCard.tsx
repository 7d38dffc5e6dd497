import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Assignment } from '@standmark/domain';
import { WorkSummary } from '@components/plan/WorkSummary';
import { Card } from '@components/shared/Card';
import { Tappable } from '@components/shared/Tappable';
import { useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { spacing } from '@theme/tokens';

export function WorkCard({ work, handle }: { work: Assignment; handle?: ReactNode }) {
  const records = useRecords();
  return (
    <Card testID="work" style={styles.card}>
      <Tappable onPress={() => go.to('Assign', { assignmentId: work.id })} style={styles.summary}>
        <WorkSummary records={records} work={work} />
      </Tappable>
      {handle}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  summary: { flex: 1, flexDirection: 'row', padding: spacing.md + 2 },
});
