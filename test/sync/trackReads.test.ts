import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { RecordSet } from '@standmark/domain';
import { trackReads } from '@sync/trackReads';

function tracked() {
  const view = { records: new RecordSet(), revisions: { note: 0 } };
  function write(id, note) {
    view.records.set('note', id, note);
    view.revisions = { note: view.revisions.note + 1 };
  }
  return { view, write, currentReader: trackReads(view) };
}

it('keeps the reader while only other records change', () => {
  const { write, currentReader } = tracked();
  const reader = currentReader();
  reader.where('note', 'blockId', 'here');
  write('far', { id: 'far', blockId: 'there' });
  assert.equal(currentReader(), reader);
  write('near', { id: 'near', blockId: 'here' });
  assert.notEqual(currentReader(), reader);
});

it('gives a new reader at any change once it has been asked about very many records', () => {
  const { write, currentReader } = tracked();
  const reader = currentReader();
  for (let id = 0; id < 1000; id++) reader.get('note', `${id}`);
  write('999', { id: '999' });
  assert.notEqual(currentReader(), reader);
});

it('never keeps a reader that gave an answer which no longer holds', () => {
  const ids = ['a', 'b'];
  const blockIds = ['here', 'there'];
  // The same objects come back, as when a refused change undoes itself.
  const writes = ids.flatMap((id) => [[id], ...blockIds.map((blockId) => [id, { id, blockId }])]);
  const questions = [
    ...ids.map((id) => (records) => [records.get('note', id)]),
    ...blockIds.map((id) => (records) => records.where('note', 'blockId', id).reverse()),
    (records) => records.all('note'),
  ];
  const step = fc.oneof(
    fc.record({ write: fc.constantFrom(...writes) }),
    fc.record({ ask: fc.constantFrom(...questions) }),
    fc.constant({ looks: true }),
  );
  const holds = (steps) => {
    const { view, write, currentReader } = tracked();
    let reader = currentReader();
    let answers = [];
    for (const { write: written, ask, looks } of steps) {
      if (written) write(...written);
      if (ask) answers.push([ask, ask(reader)]);
      if (!looks) continue;
      if (currentReader() !== reader) [reader, answers] = [currentReader(), []];
      for (const [asked, answer] of answers) assert.deepEqual(asked(view.records), answer);
    }
  };
  fc.assert(fc.property(fc.array(step, { minLength: 12 }), holds), { seed: 1, numRuns: 2000 });
});
