// Goes through a company's blocks a few at a time, so that a file's size does not decide its memory.
import { compareText, type Actor, type Period } from '@standmark/domain';
import type { Database } from '../db/connection';
import { blocksMeasuredIn, blocksWorkedIn, listBlocks } from '../db/reports';
import { spacesOf } from '../db/spaces';
import { measurements, readVisible, type Children } from './readVisible';
import { inSiteOrder, siteOf } from './sites';

export const BLOCKS_AT_ONCE = 200;

type Listed = Awaited<ReturnType<typeof listBlocks>>[number];

async function listInOrder<Item extends Listed>(
  db: Database,
  actor: Actor,
  list: (spaceId: string) => Promise<Item[]>,
) {
  const lists = await Promise.all((await spacesOf(db, actor)).map(list));
  return lists.flat().sort(inSiteOrder);
}

/** Leaves out the stops whose block the actor cannot see. */
async function* walk<Stop extends Pick<Listed, 'block'>>(
  db: Database,
  actor: Actor,
  stops: Stop[],
  children: Children,
) {
  for (let first = 0; first < stops.length; first += BLOCKS_AT_ONCE) {
    const stretch = stops.slice(first, first + BLOCKS_AT_ONCE);
    const blocks = new Set(stretch.map(({ block }) => block));
    const parts = [...blocks].map((block) => ({ ...block, entity: 'block' as const }));
    const records = await readVisible(db, actor, parts, children);
    for (const stop of stretch) {
      const site = siteOf(records, records.get('block', stop.block.id));
      if (site) yield { stop, site, records };
    }
  }
}

/** All sites with their plots and assessments, or those that were measured around a period. */
export async function* measuredSites(db: Database, actor: Actor, period?: Period) {
  const stops = await listInOrder(db, actor, (spaceId) =>
    period ? blocksMeasuredIn({ db, spaceId, actor }, period) : listBlocks({ db, spaceId, actor }),
  );
  for await (const { site } of walk(db, actor, stops, measurements)) yield site;
}

/** A period's logs with their sites, by date and then in the sites' order. */
export async function* loggedWork(db: Database, actor: Actor, period: Period) {
  const worked = await listInOrder(db, actor, (spaceId) =>
    blocksWorkedIn({ db, spaceId, actor }, period),
  );
  const stops = worked
    .flatMap(({ block, days }) => days.map((day) => ({ block, day })))
    .sort((a, b) => compareText(a.day, b.day));
  for await (const { stop, site, records } of walk(db, actor, stops, ['workLog']))
    for (const log of records.where('workLog', 'blockId', site.block.id))
      if (log.date === stop.day) yield { site, log };
}
