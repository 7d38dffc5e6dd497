// The way between a device and the server, which loses and repeats what passes.
import { pageBytes, Refusal } from '@standmark/domain';
import { Unreachable } from '@services/http';

const mishaps = { none: 74, lostRequests: 7, lostReplies: 10, repeats: 4, lateRepeats: 5 };

export function createNetwork({ dice, referee, count }) {
  const delayed = [];
  let isReliable = true;

  async function carry(send) {
    const mishap = isReliable ? 'none' : dice.weighted(mishaps);
    count('requests');
    if (mishap !== 'none') count(mishap);
    if (mishap === 'lostRequests') throw new Unreachable('The request was lost');
    if (mishap === 'repeats') await send();
    if (mishap === 'lateRepeats') delayed.push(send);
    if (mishap !== 'lostReplies') return send();
    await unheard(send);
    throw new Unreachable('The reply was lost');
  }

  const unheard = (send) =>
    send().catch((error) => error instanceof Refusal || Promise.reject(error));

  return {
    setReliable: (value) => (isReliable = value),

    /** Copies of earlier requests reach the server, long after their senders have moved on. */
    async deliverDelayed() {
      for (const send of delayed.splice(0)) await unheard(send);
    },

    apiFor: (person) => ({
      push: (changes, seen) =>
        carry(async () => {
          const reply = await person.api.push(changes, seen);
          await referee.sawResults(person, changes, reply);
          return reply;
        }),
      pull(request, seen) {
        // Small pages let a mishap fall in the middle of a pull.
        const maxBytes = !isReliable && dice.chance(0.3) ? 2 * pageBytes.least : request.maxBytes;
        return carry(async () => {
          const reply = await person.api.pull({ ...request, maxBytes }, seen);
          referee.sawPage(person, reply.body);
          return reply;
        });
      },
      uploadPhoto: (...input) => carry(() => person.api.uploadPhoto(...input)),
    }),
  };
}
