import { useTranslation } from 'react-i18next';
import {
  flagsOf,
  placedAt,
  stretchedTo,
  type Assignment,
  type NewAssignment,
  type Records,
  type Resource,
} from '@standmark/domain';
import { DateInput } from '@components/form/DateField';
import { FlagBadges } from '@components/plan/FlagBadges';
import { blockNameOf } from '@components/plan/planText';
import { Button } from '@components/shared/Button';
import { Choices } from '@components/shared/Choices';
import { Row } from '@components/shared/Layout';
import { Sheet } from '@components/shared/Sheet';
import { useToday } from '@hooks/useToday';
import { resourceOption } from '../../hooks/useResources';

interface Props {
  records: Records;
  work: Assignment;
  resources: Resource[];
  onChange: (work: NewAssignment | undefined) => void;
  onLeaveOut: () => void;
  onClose: () => void;
}

/** Changes one proposed assignment before anything is saved. */
export function AdjustSheet({ records, work, resources, onChange, onLeaveOut, onClose }: Props) {
  const { t } = useTranslation(['plan', 'common']);
  const today = useToday();
  const workType = records.get('order', work.orderId)?.workType;
  function place(resourceId: string, day: string) {
    const resource = records.get('resource', resourceId);
    onChange(resource && placedAt(records, work, resource, day));
  }
  return (
    <Sheet
      title={blockNameOf(records, work)}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button grow kind="secondary" label={t('propose.leaveOut')} onPress={onLeaveOut} />
          <Button grow label={t('common:action.done')} onPress={onClose} />
        </Row>
      }
    >
      <Choices
        look="pills"
        label={t('assign.resource')}
        options={resources.filter(({ module }) => module === workType).map(resourceOption)}
        chosen={work.resourceId}
        onChoose={(resourceId) => place(resourceId, work.start)}
      />
      <Row top>
        <DateInput
          grow
          label={t('assign.start')}
          value={work.start}
          onChange={(day) => day && place(work.resourceId, day)}
        />
        <DateInput
          grow
          label={t('assign.end')}
          value={work.end}
          onChange={(day) => day && onChange(stretchedTo(records, work, 'end', day))}
        />
      </Row>
      <Row wrap>
        <FlagBadges records={records} flags={flagsOf(records, work, today)} />
      </Row>
    </Sheet>
  );
}
