import { useTranslation } from 'react-i18next';
import { isWorkStarted, type Assignment, type Records } from '@standmark/domain';
import { Button, IconButton } from '@components/shared/Button';
import { Row } from '@components/shared/Layout';
import type { Arrow } from '../arrowKeys';
import { WorkSummary } from '../WorkSummary';

const nudges = [
  { name: 'earlier', icon: 'arrow-left', across: -1, shift: false },
  { name: 'later', icon: 'arrow-right', across: 1, shift: false },
  { name: 'shorter', icon: 'minus', across: -1, shift: true },
  { name: 'longer', icon: 'plus', across: 1, shift: true },
] as const;

interface Props {
  records: Records;
  work: Assignment;
  isLocked: boolean;
  onArrow: (id: string, arrow: Arrow) => void;
  onOpen: (id: string) => void;
}

/** The chosen bar in full, with buttons that do what dragging does. */
export function Selection({ records, work, isLocked, onArrow, onOpen }: Props) {
  const { t } = useTranslation(['plan', 'common']);
  const offered = nudges.filter(({ shift }) => shift || !isWorkStarted(records, work));
  return (
    <Row>
      <WorkSummary records={records} work={work} />
      {!isLocked && (
        <Row gap="xs">
          {offered.map(({ name, icon, ...arrow }) => (
            <IconButton
              key={name}
              kind="inset"
              icon={icon}
              label={t(`timeline.${name}`)}
              onPress={() => onArrow(work.id, { ...arrow, down: 0 })}
            />
          ))}
          <Button kind="inset" label={t('common:action.edit')} onPress={() => onOpen(work.id)} />
        </Row>
      )}
    </Row>
  );
}
