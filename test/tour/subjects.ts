import { isOrderAuthor, needsRework } from '@standmark/domain';

/** The ids that fill the stops' paths, chosen from what one person sees. Any may be missing. */
export function subjectsOf(records, actor) {
  const byName = (entity) => records.all(entity).sort((a, b) => a.name.localeCompare(b.name));
  const blocks = byName('block').filter(
    ({ orderId }) => records.get('order', orderId).workType === 'harvesting',
  );
  const block = (state) => blocks.find((one) => one.state === state);
  const order = (status) =>
    blocks.map(({ orderId }) => records.get('order', orderId)).find((one) => one.status === status);
  const draft = order('draft');
  return {
    draft: draft && isOrderAuthor(actor, draft) ? draft.id : undefined,
    receivedOrder: order('received')?.id,
    runningOrder: order('in_progress')?.id,
    rejectedOrder: order('rejected')?.id,
    openBlock: blocks.findLast(({ orderId }) => orderId === order('received')?.id)?.id,
    assignedBlock: block('assigned')?.id,
    runningBlock: block('in_progress')?.id,
    doneBlock: block('done')?.id,
    assessedBlock: (blocks.find((one) => needsRework(records, one)) ?? block('assessed'))?.id,
    assignment: records.where('assignment', 'blockId', block('assigned')?.id)[0]?.id,
    resource: byName('resource')[0]?.id,
  };
}
