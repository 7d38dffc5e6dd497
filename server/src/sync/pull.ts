import { formatTags, groupBy, scopeOf, type Actor } from '@standmark/domain';
import { activeActor, findSession, type Session } from '../db/accounts';
import { readFeed } from '../db/feed';
import type { Patience } from '../db/liveUpdates';
import { readTogether } from '../db/together';
import { memo } from '../memo';
import type { Runtime } from '../runtime';
import { checkSession } from '../services/sessions';
import { parseCursor, type Cursor } from './cursor';
import { pageAt, progressOf, readNews, type FeedReader, type Page } from './page';

export interface PullRequest {
  since?: string;
  /** The JSON that a page may hold, beyond its last record. */
  maxBytes: number;
}

interface Pull extends PullRequest {
  previous: Cursor;
  actor: Actor;
  /** Read with the tags of `previous` as the commits seen. */
  session: Session;
}

type Wanted = Parameters<FeedReader>[0];

/** A device that lacks at most this many versions is following a space, rather than loading it. */
const NEAR_THE_END = 100;
const isNearTheEnd = ({ after, latest }: Wanted) => latest - after <= NEAR_THE_END;

/** Those who follow one space share a read of its end, from the position of the one furthest back. */
const readStretch = readTogether(async (pool, stretches: readonly Wanted[]) => {
  const ends = new Map<Wanted, ReturnType<FeedReader>>();
  for (const [spaceId, near] of groupBy(stretches.filter(isNearTheEnd), (one) => one.spaceId)) {
    if (near.length === 1) continue;
    const least = (field: 'after' | 'bytes') => Math.min(...near.map((one) => one[field]));
    const end = readFeed(pool, { spaceId, after: least('after'), bytes: least('bytes') });
    for (const stretch of near) ends.set(stretch, end);
  }
  return stretches.map(async (stretch): ReturnType<FeedReader> => {
    const end = await ends.get(stretch);
    if (!end || end.nextVersion) return readFeed(pool, stretch);
    return {
      rows: end.rows.filter(({ version }) => version > stretch.after),
      nextVersion: undefined,
    };
  });
});

/** Those who are at one position and see alike share a page. No company waits for another's. */
const readPage = readTogether(async (pool, pulls: readonly Pull[]) => {
  const read: FeedReader = async (stretch) => readStretch(pool, stretch);
  const shared = new Map<string, Promise<Page>>();
  return pulls.map(({ since, maxBytes, previous, actor, session: { latest: tags, knowsSeen } }) => {
    const scope = scopeOf(actor);
    const likeness = `${scope} ${actor.ownModules.join()} ${formatTags(tags)} ${maxBytes} ${since ?? ''}`;
    return memo(shared, likeness, async () => {
      const stillHolds =
        knowsSeen &&
        previous.scope === scope &&
        Object.keys(previous.tags).every((id) => id in tags);
      const cursor = { scope, tags, positions: stillHolds ? previous.positions : {} };
      const news = await readNews(read, actor, cursor, maxBytes);
      return pageAt(actor, cursor, news, Boolean(since) && !stillHolds);
    });
  });
});

const hadCaughtUp = (cursor: Cursor, { person }: Session) =>
  cursor.scope === scopeOf(activeActor(person)) && !progressOf(cursor).more;

const isUpToDate = (cursor: Cursor, session: Session) =>
  formatTags(cursor.tags) === formatTags(session.latest) && hadCaughtUp(cursor, session);

/** The next page. If there is nothing new, it first waits for news until `patience` resolves. */
export async function pull(
  { db, live, clock }: Runtime,
  atArrival: Session,
  { since, maxBytes }: PullRequest,
  patience?: Patience,
) {
  const previous = parseCursor(since ?? '');
  let session = atArrival;
  let hasNews = !isUpToDate(previous, session);
  do {
    const spaceIds = Object.keys(session.latest);
    const waits =
      patience && (!hasNews || (hadCaughtUp(previous, session) && live.joinGathering(spaceIds)));
    const end = waits ? await live.nextChange(spaceIds, session.readAt, patience) : 'waited';
    if (end === 'gone' || (end === 'waited' && !hasNews))
      return pageAt(activeActor(session.person), previous);
    // The caller may have lost their access meanwhile, or been woken for what they already have.
    const claim = { tokenHash: session.tokenHash, seen: previous.tags };
    session = checkSession(await findSession(db, claim), clock());
    hasNews = !isUpToDate(previous, session);
  } while (!hasNews);
  return readPage(db, { since, maxBytes, previous, session, actor: activeActor(session.person) });
}
