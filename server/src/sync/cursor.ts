import { formatTags, parseTags, type CommitTags } from '@standmark/domain';

export interface Cursor {
  /** What the device's user could see when it was issued. */
  scope: string;
  /** The latest commit of each space at that time. */
  tags: CommitTags;
  /** The last version that was read in each space. */
  positions: Record<string, number>;
}

export const formatCursor = ({ scope, tags, positions }: Cursor) =>
  [
    scope,
    formatTags(tags),
    Object.keys(tags)
      .map((spaceId) => positions[spaceId] ?? 0)
      .join('_'),
  ].join('~');

/** Text that is no cursor gives a scope that matches nobody's, and so a fresh start. */
export function parseCursor(text: string): Cursor {
  const [scope = '', tagList = '', positionList = ''] = text.split('~');
  const tags = parseTags(tagList);
  const numbers = positionList.match(/\d{1,15}/g) ?? [];
  return {
    scope,
    tags,
    positions: Object.fromEntries(
      Object.keys(tags).map((spaceId, index) => [spaceId, Number(numbers[index] ?? 0)]),
    ),
  };
}
