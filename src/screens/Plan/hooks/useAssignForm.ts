import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  assignFields,
  blocksToAssign,
  canTake,
  changes,
  orderOfBlock,
  placedAt,
  suggestedDates,
  type Assignment,
  type Placement,
  type Records,
} from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { editPlan, type PlanStep } from '@components/plan/planEdits';
import { blockNameOf, movedText } from '@components/plan/planText';
import type { Typed } from '@hooks/typedValues';
import { useEntryForm } from '@hooks/useEntryForm';
import { useRecords } from '@hooks/useRecords';
import { today } from '@hooks/useToday';
import { byName, formatPeriod } from '@i18n/format';
import { go } from '@services/navigator';
import { newId } from '@store/services';
import { refusedChange } from '@store/workspace';
import { selectedIds } from '../selection';
import { useResources } from './useResources';

type Params = ScreenParams['Assign'];
type Values = z.output<typeof assignFields>;
type Entered = Typed<Values>;

function blockIdsIn(records: Records, { blockIds, orderId }: Params) {
  const order = records.get('order', orderId);
  const blocks = order
    ? blocksToAssign(records, order).sort(byName)
    : selectedIds(blockIds).flatMap((id) => records.get('block', id) ?? []);
  return blocks.map(({ id }) => id);
}

function datesFor(records: Records, { blockIds = [], resourceId, start }: Entered) {
  const resource = records.get('resource', resourceId);
  const blocks = blockIds.flatMap((id) => records.get('block', id) ?? []);
  return resource ? suggestedDates(records, resource, blocks, { today: today(), start }) : [];
}

/** One block takes the dates as entered; several follow each other from the start. */
function placementsOf(records: Records, entered: Entered, idFor: () => string): Placement[] {
  const { blockIds = [], resourceId, start, end } = entered;
  if (!resourceId || !start || !end) return [];
  const dated =
    blockIds.length === 1
      ? blockIds.map((blockId) => ({ blockId, start, end }))
      : datesFor(records, entered).map(({ block, ...period }) => ({
          blockId: block.id,
          ...period,
        }));
  return dated.map((work) => ({ ...work, resourceId, id: idFor() }));
}

export function useAssignForm(params: Params) {
  const { t } = useTranslation(['plan', 'common']);
  const records = useRecords();
  const resources = useResources();
  const [refused] = useState(
    () => refusedChange(params.fixChangeId)?.payload as Partial<Assignment> | undefined,
  );
  const knownId = params.assignmentId ?? refused?.id;
  const record = records.get('assignment', knownId);

  const resourcesFor = ([blockId]: string[]) =>
    resources.filter(
      (resource) =>
        resource.id === record?.resourceId ||
        canTake(resource, orderOfBlock(records, blockId)?.workType ?? resource.module),
    );

  /** Keeps the resource if it can do the work, and fills in the dates that follow from the rest. */
  function completed({ blockIds = [], resourceId: wanted, start }: Entered): Entered {
    const offered = resourcesFor(blockIds);
    const resource = offered.find((each) => each.id === wanted || offered.length === 1);
    const dates = datesFor(records, { blockIds, resourceId: resource?.id, start });
    const moved =
      record && resource && start ? placedAt(records, record, resource, start) : undefined;
    return {
      blockIds,
      resourceId: resource?.id,
      start: start ?? dates[0]?.start,
      end: (moved ?? dates.at(-1))?.end,
    };
  }

  function stepFor(values: Values, seen?: Assignment): PlanStep {
    const { blockIds, sequence, ...fields } = values;
    const pinned = values.pinned || null;
    const put = placementsOf(records, { ...fields, blockIds, pinned: undefined }, () =>
      blockIds.length === 1 ? id : newId(),
    ).map((work) => ({ ...work, pinned }));
    const only = blockIds.length === 1 ? put[0] : undefined;
    const assigned = t('edited.assigned', {
      what: only ? blockNameOf(records, only) : t('common:blocks', { count: put.length }),
      resource: records.get('resource', fields.resourceId)?.name ?? '',
      period: formatPeriod({ start: fields.start, end: put.at(-1)?.end ?? fields.end }),
    });
    return {
      edit: { put },
      message: only && seen ? movedText(records, only) : assigned,
      // One assignment goes by itself, so that others' work on the resource cannot refuse it.
      change: seen
        ? changes.update('assignment', seen, { ...fields, pinned })
        : only && changes.create('assignment', only),
      replacing: params.fixChangeId,
    };
  }

  const [initial] = useState(() => {
    const known = { ...record, ...refused };
    return known.blockId
      ? { ...known, blockIds: [known.blockId] }
      : completed({ blockIds: blockIdsIn(records, params), resourceId: params.resourceId });
  });
  const selection = selectedIds(params.blockIds);
  const form = useEntryForm({
    schema: assignFields,
    initial,
    seen: record,
    draftKey: [
      'draft:assignment',
      params.fixChangeId ?? params.assignmentId ?? params.orderId,
      params.resourceId,
      selection[0],
      selection.length,
    ].join(':'),
    onSubmit: (values, seen) => editPlan(() => stepFor(values, seen)),
    onDone: go.back,
  });
  const id: string = knownId ?? form.draftId;
  const entered = useWatch({ control: form.control });
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const [chosen, setChosen] = useState({
    start: knownId !== undefined || form.isRestored,
    end: false,
  });

  /** Sets what the planner chose. Dates that they have not chosen follow from it. */
  function choose(choice: Entered) {
    const values = { ...form.getValues(), ...choice };
    const next = { start: chosen.start || 'start' in choice, end: chosen.end || 'end' in choice };
    const filled = completed({ ...values, start: next.start ? values.start : undefined });
    const isOvertaken = 'start' in choice && (values.end ?? '') < (values.start ?? '');
    if (next.end && !isOvertaken && !values.blockIds?.[1]) filled.end = values.end;
    setChosen(next);
    for (const name of ['blockIds', 'resourceId', 'start', 'end'] as const)
      form.setValue(name, filled[name] ?? '', { shouldValidate: isSubmitted });
  }

  // The daily output and working days can be changed from this form, and the dates then follow.
  const resource = records.get('resource', entered.resourceId);
  const lastResource = useRef(resource);
  const refill = useEffectEvent(() => choose({}));
  useEffect(() => {
    const before = lastResource.current;
    lastResource.current = resource;
    if (!knownId && resource !== before && resource?.id === before?.id) refill();
  }, [resource, knownId]);

  const blockIds = entered.blockIds ?? [];
  return {
    form,
    record,
    choose,
    blocksError: errors.blockIds?.message,
    isPinned: entered.pinned ?? false,
    blocks: blockIds.flatMap((blockId) => records.get('block', blockId) ?? []),
    resource,
    offered: resourcesFor(blockIds),
    placements: placementsOf(records, entered, () => id),
  };
}
