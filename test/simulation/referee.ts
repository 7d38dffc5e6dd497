// Watches every request and reply of a history, and judges its end.
import assert from 'node:assert/strict';
import { entities } from '@standmark/domain';
import { heldChanges } from '@sync/refusals';
import { sightIn, widestViewer } from './visibility';

/** The field of each kind of entry that the simulation gives a value of its own at every save. */
export const markers = { workLog: 'quantity', qualityPlot: 'notes', note: 'text' };

const byId = (a, b) => (a.id < b.id ? -1 : 1);
const listed = (records) =>
  entities.flatMap((entity) => records.all(entity).map((row) => ({ ...row, entity }))).sort(byId);
const markersIn = (rows) =>
  new Map(
    rows.filter(({ entity }) => markers[entity]).map((row) => [row.id, row[markers[row.entity]]]),
  );
const named = ({ entity, op, payload }) => `${op} ${entity} ${JSON.stringify(payload)}`;

export class Referee {
  /** By id: the changes that a user was told were saved, and has not discarded or replaced. */
  saved = new Map();
  /** By id: the changes that the server has said yes to, in the order of its first yes. */
  accepted = new Map();
  private rows = [];
  private opening;
  /** The commits that the first yes to each change named. */
  private commits = new Map();
  /** For each company, the ids of all that it could ever see. */
  private everSeen;

  constructor(
    private readonly database,
    private readonly companyIds,
  ) {
    this.everSeen = new Map(companyIds.map((id) => [id, new Set()]));
  }

  async readServer() {
    this.rows = await this.database.rowsOf(this.companyIds);
    this.opening ??= this.rows;
    this.noteSeen(this.rows, sightIn(this.rows));
  }

  /** Returns the way to restore the server, and what is expected of it, to this moment. */
  async backUp() {
    const restore = await this.database.backUp(this.companyIds);
    const accepted = [...this.accepted];
    return async () => {
      const versions = await restore();
      // A later change that found nothing to do in the backup's state has lost nothing.
      for (const [id, tags] of this.commits) {
        const isCovered = Object.keys(tags).every(
          (space) => tags[space].version <= versions[space],
        );
        if (isCovered && !accepted.some(([earlier]) => earlier === id)) this.saved.delete(id);
      }
      this.accepted = new Map(accepted);
      await this.readServer();
    };
  }

  sawPage(person, { records, removed }) {
    const rows = entities.flatMap((entity) =>
      (records[entity] ?? []).map((row) => ({ ...row, entity })),
    );
    this.checkReceived(person, rows, [sightIn(this.rows)]);
    for (const id of Object.values(removed).flat())
      assert.ok(this.everSeen.get(person.companyId).has(id), `Leak: ${person.name} got id ${id}`);
  }

  async sawResults(person, changes, { body: results, tags }) {
    const replies = [];
    for (const [index, { status, body }] of results.entries()) {
      const change = changes[index];
      if (status === 200 && !this.accepted.has(change.id)) this.commits.set(change.id, tags);
      if (status === 200) this.accepted.set(change.id, this.accepted.get(change.id) ?? change);
      else
        assert.ok(
          !this.accepted.has(change.id),
          `Not once: a repeat was refused: ${named(change)}`,
        );
      const record = (status === 200 ? body : body.record) ?? {};
      // A refused assessment or rework order is answered with its block.
      const entity = record.boundary ? 'block' : change.entity;
      if (Object.keys(record).length > 1) replies.push({ ...record, entity });
    }
    const before = this.rows;
    await this.readServer();
    // A batch passes through states of its own, whose records are known only from its replies.
    const withModulesSwitched = changes
      .filter(({ entity }, index) => entity === 'company' && results[index].status === 200)
      .map(({ payload }) =>
        this.rows.map((row) => (row.id === payload.id ? { ...row, ...payload } : row)),
      );
    const sights = [before, this.rows, ...withModulesSwitched].map((rows) =>
      sightIn([...replies, ...rows]),
    );
    this.checkReceived(person, replies, sights);
    this.noteSeen(replies, sights[1]);
    // An entry that one batch shares and then hides or deletes was there to be seen in between.
    const entries = new Map(before.map((row) => [row.id, row]));
    for (const { id, entity, payload } of changes) {
      if (!markers[entity] || !this.accepted.has(id)) continue;
      entries.set(payload.id, {
        entity,
        byCompanyId: person.companyId,
        ...entries.get(payload.id),
        ...payload,
      });
      this.noteSeen([entries.get(payload.id)], sights[1]);
    }
  }

  async judge(devices) {
    await this.readServer();
    const setAside = new Set(
      devices.flatMap((device) => [
        ...device.notSent.map(({ change }) => change.id),
        ...heldChanges(device.replica.outbox.entries).keys(),
      ]),
    );
    for (const change of this.saved.values())
      if (!setAside.has(change.id)) this.checkArrived(change);
    this.checkAppliedOnce();
    const sight = sightIn(this.rows);
    for (const { person, records } of devices) {
      const fresh = listed(await person.records());
      assert.deepEqual(listed(records), fresh, `Stale: ${person.name} differs from a fresh sync`);
      const viewer = sight.viewerFor(person.id);
      assert.deepEqual(
        new Set(fresh.map(({ id }) => id)),
        new Set(this.rows.filter((row) => sight.sees(viewer, row)).map(({ id }) => id)),
        `Wrong records: a fresh sync of ${person.name} is not what they may see`,
      );
    }
    return { notSent: setAside.size };
  }

  private checkArrived(change) {
    assert.ok(this.accepted.has(change.id), `Lost: ${named(change)}`);
    for (const { id } of change.payload.photos ?? []) {
      const photo = this.rows.find((row) => row.id === id);
      const isListed = this.rows.some((row) => row.photoIds?.includes(id));
      assert.ok(!isListed || photo?.remoteKey, `Lost: a photo of ${named(change)}`);
    }
  }

  /** The tables must hold what comes of applying each accepted change once, in order. */
  private checkAppliedOnce() {
    const expected = { entries: markersIn(this.opening), shelvings: [] };
    for (const { entity, op, payload } of this.accepted.values()) {
      const marker = payload[markers[entity]];
      if (op === 'delete') expected.entries.delete(payload.id);
      else if (marker !== undefined) expected.entries.set(payload.id, marker);
      if (payload.shelvedReason) expected.shelvings.push(payload.shelvedReason);
    }
    const entered = new Set([...this.accepted.values()].map(({ payload }) => payload.id));
    const isCopiedPin = (row) => row.kind && !entered.has(row.id);
    assert.deepEqual(
      markersIn(this.rows.filter((row) => !isCopiedPin(row))),
      expected.entries,
      'Not once: the logs, plots and notes differ from the accepted changes',
    );
    assert.deepEqual(
      this.rows
        .filter(({ kind }) => kind === 'block_shelved')
        .map(({ detail }) => detail.reason)
        .sort(),
      expected.shelvings.sort(),
      'Not once: the history differs from the accepted shelvings',
    );
  }

  private checkReceived(person, rows, sights) {
    for (const row of rows) {
      if (!sights.some((sight) => sight.mayReceive(sight.viewerFor(person.id), row)))
        assert.fail(`Leak: ${person.name} got ${JSON.stringify(row)}`);
    }
  }

  private noteSeen(rows, sight) {
    for (const [companyId, ids] of this.everSeen)
      for (const row of rows.filter((each) => sight.sees(widestViewer(companyId), each)))
        for (const id of [row.id, ...(row.photoIds ?? [])]) ids.add(id);
  }
}
