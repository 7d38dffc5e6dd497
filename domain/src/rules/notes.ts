import { noteFields } from '../model/inputs';
import { newNote } from '../model/payloads';
import { alters, authorship, creating, merge, type Rules } from './context';
import { deleteEntry, entryToCorrect, orderForEntry, withPhotosAttached } from './entries';
import { checkNotRejected } from './orderMoves';

export const noteRules: Rules = {
  create: creating('note', newNote, (context, input) => {
    checkNotRejected(orderForEntry(context, input.blockId));
    return context.records.put('note', {
      ...withPhotosAttached(context, 'note', input),
      ...authorship(context),
      receivedAt: context.now,
    });
  }),
  update(context, change) {
    const note = entryToCorrect(context, 'note', change);
    const edited = merge(context, 'note', note, noteFields, change);
    // A note that becomes a hazard, moves or is opened to the other side is news again.
    const isNews = alters(change, note, ['kind', 'lat', 'lng', 'internal']);
    return context.records.put('note', {
      ...withPhotosAttached(context, 'note', edited),
      receivedAt: isNews ? context.now : note.receivedAt,
    });
  },
  delete: deleteEntry('note'),
};
