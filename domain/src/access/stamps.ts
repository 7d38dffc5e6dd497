import { dequal } from 'dequal';
import { entities } from '../model/records';
import { keyOf, type Records, type Ref, type Write } from '../records/records';
import { childrenOf } from '../records/tree';
import { audienceOf, type Audience } from './audience';

export interface Stamp extends Ref {
  audience: Audience;
}

/** An assignment decides whether field users see its block and its order. */
function gatedBy(write: Write, before: Records): Ref[] {
  const assignment =
    write.entity === 'assignment' && (write.record ?? before.get('assignment', write.id));
  if (!assignment) return [];
  return [
    { entity: 'block', id: assignment.blockId },
    { entity: 'order', id: assignment.orderId },
  ];
}

/**
 * The records that devices must hear of after these writes: the written ones, and all whose
 * audience changed with them. Parents come first.
 */
export function stampsFor(before: Records, after: Records, writes: readonly Write[]): Stamp[] {
  const written = new Set(writes.map(keyOf));
  const candidates = new Map<string, Ref>();
  const consider = (refs: readonly Ref[]) => refs.forEach((ref) => candidates.set(keyOf(ref), ref));
  consider(writes);
  consider(writes.flatMap((write) => gatedBy(write, before)));

  const stamps: Stamp[] = [];
  for (const [key, { entity, id }] of candidates) {
    const audience = audienceOf(after, { entity, id });
    const moved = before.get(entity, id) && !dequal(audience, audienceOf(before, { entity, id }));
    if (moved) consider(childrenOf(after, { entity, id }));
    if (moved || written.has(key)) stamps.push({ entity, id, audience });
  }
  return stamps.sort((a, b) => entities.indexOf(a.entity) - entities.indexOf(b.entity));
}
