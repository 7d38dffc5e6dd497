import {
  isInAudience,
  keyOf,
  Overlay,
  RecordSet,
  redact,
  stampsFor,
  usesOrderNumber,
  widestAudience,
} from '@standmark/domain';

/** One company's records in memory, with a version and an audience for each. */
export class FakeSpace {
  records = new RecordSet();
  feed = new Map();
  receipts = new Map();
  version = 0;
  nextOrderNumber = 1;

  commit(writes) {
    const after = new Overlay(this.records);
    after.apply(writes);
    for (const stamp of stampsFor(this.records, after, writes)) {
      const ever = widestAudience(
        this.feed.get(keyOf(stamp))?.ever ?? stamp.audience,
        stamp.audience,
      );
      this.feed.set(keyOf(stamp), { ...stamp, ever, version: ++this.version });
    }
    this.records.apply(writes);
    if (usesOrderNumber(writes, this.nextOrderNumber)) this.nextOrderNumber++;
  }

  addNewsTo(page, actor, position = 0) {
    for (const { entity, id, audience, ever, version } of this.feed.values()) {
      if (version <= position) continue;
      if (isInAudience(actor, audience))
        (page.records[entity] ??= []).push(redact(actor, entity, this.records.get(entity, id)));
      else if (position > 0 && isInAudience(actor, ever, actor.ownModules))
        (page.removed[entity] ??= []).push(id);
    }
  }
}
