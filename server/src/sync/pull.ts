import { formatTags, groupBy, scopeOf } from '@standmark/domain';
import { activeActor, findSessions, type Session } from '../db/accounts';
import { inSnapshot, type Database } from '../db/connection';
import { readFeed } from '../db/feed';
import { readTogether } from '../db/reuse';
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
  session: Session;
  now: Date;
}

/** Those at one position share a read of the feed, and those who also see alike share a page. */
async function readPages(snapshot: Database, pulls: Pull[]) {
  const claims = pulls.map(({ session, previous }) => ({
    tokenHash: session.tokenHash,
    seen: previous.tags,
  }));
  // Sessions are read again: the access that filters a page must be as new as the page.
  const sessions = await findSessions(snapshot, claims);
  const stretches = new Map<string, ReturnType<FeedReader>>();
  const read: FeedReader = (stretch) =>
    memo(stretches, JSON.stringify(stretch), () => readFeed(snapshot, stretch));
  const shared = new Map<string, Promise<Page>>();

  const pages = pulls.map(async ({ since, maxBytes, previous, now }, index) => {
    const { person, latest: tags, knowsSeen } = checkSession(sessions[index], now);
    const actor = activeActor(person);
    const scope = scopeOf(actor);
    return memo(shared, JSON.stringify([scope, actor.ownModules, since, maxBytes]), async () => {
      const stillHolds =
        knowsSeen &&
        previous.scope === scope &&
        Object.keys(previous.tags).every((id) => id in tags);
      const cursor = { scope, tags, positions: stillHolds ? previous.positions : {} };
      const news = await readNews(read, actor, cursor, maxBytes);
      return pageAt(actor, cursor, news, Boolean(since) && !stillHolds);
    });
  });
  // One person's refusal is theirs alone.
  await Promise.allSettled(pages);
  return pages;
}

/** A company's pulls of one moment share a snapshot. No company waits for another's. */
const readPage = readTogether(async (pool, pulls: readonly Pull[]) => {
  const companyOf = ({ session }: Pull) => session.person.account.companyId;
  const byCompany = groupBy(pulls, companyOf);
  const readings = new Map<Pull[], ReturnType<typeof readPages>>();
  return pulls.map(async (pull) => {
    const group = byCompany.get(companyOf(pull)) ?? [];
    const pages = await memo(readings, group, () => inSnapshot(pool, (db) => readPages(db, group)));
    return pages[group.indexOf(pull)] as Promise<Page>;
  });
});

/** The next page. If there is nothing new, it first waits for news until `patience` aborts. */
export async function pull(
  { db, live, clock }: Runtime,
  session: Session,
  { since, maxBytes }: PullRequest,
  patience?: AbortSignal,
) {
  const actor = activeActor(session.person);
  const spaceIds = Object.keys(session.latest);
  const cursor = parseCursor(since ?? '');
  const hadCaughtUp = cursor.scope === scopeOf(actor) && !progressOf(cursor).more;
  const isUpToDate = hadCaughtUp && formatTags(cursor.tags) === formatTags(session.latest);
  if (patience && (isUpToDate || (hadCaughtUp && live.joinGathering(spaceIds))))
    await live.nextChange(spaceIds, session.readAt, patience);
  if (isUpToDate && (!patience || patience.aborted)) return pageAt(actor, cursor);
  return readPage(db, { since, maxBytes, previous: cursor, session, now: clock() });
}
