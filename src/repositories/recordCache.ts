import {
  entities,
  RecordSet,
  sum,
  type Entity,
  type RecordOf,
  type SyncPage,
} from '@standmark/domain';
import type { Storage } from '@services/device';
import { keysStartingWith, readJson, readManyJson, removeKeys, writeTexts } from './jsonStorage';

const PREFIX = 'cache:';
const INDEX_KEY = `${PREFIX}index`;
/** A chunk is filled to this many characters, and split when edits have doubled it. */
const CHUNK_CHARS = 128_000;

type Row = RecordOf<Entity>;

interface CacheIndex {
  revision: number;
  cursor?: string;
  /** False until the first sync has reached its end. */
  isComplete: boolean;
  /** How far the cursor has come, from 0 to 1. */
  progress?: number;
  /** Oldest first. A stale chunk is from before a reset, and serves until the new copy is whole. */
  chunks: Record<string, { entity: Entity; revision: number; stale?: boolean }>;
}

const emptyIndex: CacheIndex = { revision: 0, isComplete: false, chunks: {} };

function splitBySize(rows: Row[]) {
  const sized = rows.map((row) => ({ row, text: JSON.stringify(row) }));
  if (sum(sized.map(({ text }) => text.length)) <= 2 * CHUNK_CHARS) return [sized];
  const pieces: (typeof sized)[] = [];
  let room = 0;
  for (const item of sized) {
    if (item.text.length > room) {
      pieces.push([]);
      room = CHUNK_CHARS;
    }
    pieces.at(-1)?.push(item);
    room -= item.text.length;
  }
  return pieces;
}

/** The server's records on this device, in chunks, so that a change rewrites only its own. */
export class RecordCache {
  readonly records = new RecordSet();
  private index = emptyIndex;
  private readonly rowsByChunk = new Map<string, Row[]>();
  private readonly chunkOfRecord = new Map(
    entities.map((entity) => [entity, new Map<string, string>()]),
  );
  private changed = new Set<Entity>();

  constructor(private readonly storage: Storage) {}

  get cursor() {
    return this.index.cursor;
  }

  get isComplete() {
    return this.index.isComplete;
  }

  get progress() {
    return this.index.progress ?? 0;
  }

  /** The entities that have changed since the last call. */
  takeChanged() {
    const { changed } = this;
    this.changed = new Set();
    return changed;
  }

  /** Reads what is new in storage: all at the start, and later what another tab wrote. */
  async load() {
    const index = (await readJson<CacheIndex>(this.storage, INDEX_KEY)) ?? emptyIndex;
    const isNew = (key: string) => index.chunks[key]?.revision !== this.index.chunks[key]?.revision;
    this.adopt(
      index,
      await readManyJson<Row[]>(this.storage, Object.keys(index.chunks).filter(isNew)),
    );
  }

  /** Stores a page and its cursor in one write. Memory follows only when that has succeeded. */
  async storePage(page: SyncPage) {
    const revision = this.index.revision + 1;
    const chunks = Object.fromEntries(
      Object.entries(this.index.chunks).map(([key, chunk]) => [
        key,
        page.reset ? { ...chunk, stale: true } : chunk,
      ]),
    );
    const written = new Map<string, Row[]>();
    const texts: Record<string, string> = {};
    for (const entity of entities) {
      for (const [chunkKey, rows] of this.editedChunks(chunks, entity, page)) {
        for (const [position, piece] of splitBySize([...rows.values()]).entries()) {
          const key =
            (position === 0 && chunkKey) || `${PREFIX}${entity}:${revision}.${written.size}`;
          chunks[key] = { entity, revision };
          written.set(
            key,
            piece.map(({ row }) => row),
          );
          texts[key] = `[${piece.map(({ text }) => text).join(',')}]`;
        }
      }
    }
    const dropped = page.more ? [] : Object.keys(chunks).filter((key) => chunks[key]?.stale);
    for (const key of dropped) delete chunks[key];

    const index = {
      revision,
      chunks,
      cursor: page.cursor,
      progress: page.progress,
      isComplete: this.isComplete || !page.more,
    };
    await writeTexts(this.storage, { ...texts, [INDEX_KEY]: JSON.stringify(index) });
    this.adopt(index, written);
    if (dropped.length > 0) await this.sweep();
  }

  /** Removes the chunks that the index no longer lists. */
  async sweep() {
    const keys = await keysStartingWith(this.storage, PREFIX);
    await removeKeys(
      this.storage,
      keys.filter((key) => key !== INDEX_KEY && !this.index.chunks[key]),
    );
  }

  async clear() {
    await removeKeys(this.storage, await keysStartingWith(this.storage, PREFIX));
    this.adopt(emptyIndex, new Map());
  }

  /** The rows of each chunk that the page touches. New records go last, or under no key yet. */
  private editedChunks(chunks: CacheIndex['chunks'], entity: Entity, page: SyncPage) {
    const edited = new Map<string | undefined, Map<string, Row>>();
    const isLive = (key = '') => chunks[key]?.entity === entity && !chunks[key].stale;
    const lastKey = Object.keys(chunks).filter(isLive).at(-1);
    const rowsAround = (id: string) => {
      const home = this.chunkOfRecord.get(entity)?.get(id);
      const key = isLive(home) ? home : lastKey;
      const rows =
        edited.get(key) ?? new Map(this.rowsByChunk.get(key ?? '')?.map((row) => [row.id, row]));
      edited.set(key, rows);
      return rows;
    };
    for (const id of page.removed[entity] ?? []) rowsAround(id).delete(id);
    for (const row of page.records[entity] ?? []) rowsAround(row.id).set(row.id, row);
    return edited;
  }

  private adopt(index: CacheIndex, newChunks: Map<string, Row[]>) {
    for (const [key, { entity }] of Object.entries(this.index.chunks)) {
      if (key in index.chunks && !newChunks.has(key)) continue;
      const homes = this.chunkOfRecord.get(entity);
      const kept = new Set(newChunks.get(key)?.map(({ id }) => id));
      for (const { id } of this.rowsByChunk.get(key) ?? []) {
        if (kept.has(id) || homes?.get(id) !== key) continue;
        homes.delete(id);
        this.records.set(entity, id, undefined);
      }
      this.rowsByChunk.delete(key);
      this.changed.add(entity);
    }
    for (const [key, { entity }] of Object.entries(index.chunks)) {
      const rows = newChunks.get(key);
      if (!rows) continue;
      const homes = this.chunkOfRecord.get(entity);
      for (const row of rows) {
        homes?.set(row.id, key);
        this.records.set(entity, row.id, row);
      }
      this.rowsByChunk.set(key, rows);
      this.changed.add(entity);
    }
    this.index = index;
  }
}
