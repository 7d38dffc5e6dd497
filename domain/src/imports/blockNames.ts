import { groupBy } from '../lists';
import { limits } from '../model/limits';
import type { PreviewBlock, PreviewLayer } from './previews';

type Attributed = Pick<PreviewBlock, 'attributes'>;

const ROOM_FOR_NUMBER = 10;
const NAME_LIKE = /name|nimi|namn|navn|nome|nombre|title|label/i;

function valueOf({ attributes }: Attributed, field: string | undefined) {
  const value = String((field === undefined ? undefined : attributes[field]) ?? '');
  return value
    .slice(0, limits.nameLength - ROOM_FOR_NUMBER)
    .replace(/[\s\0\uD800-\uDFFF]+/gu, ' ')
    .trim();
}

/** The fields that hold anything. The likeliest to name blocks comes first. */
export function nameFieldsOf(blocks: readonly Attributed[]) {
  const sample = blocks.slice(0, limits.blocksPerOrder);
  const fields = new Set(sample.flatMap(({ attributes }) => Object.keys(attributes)));
  return [...fields]
    .flatMap((field) => {
      const values = sample.map((block) => valueOf(block, field)).filter(Boolean);
      if (values.length === 0) return [];
      // Measurements and long texts tell blocks apart too, but nobody calls a block by them.
      const callable = values.filter((value) => value.length <= 32 && !/^-?\d*\.\d+$/.test(value));
      const fit = new Set(callable).size / sample.length + (NAME_LIKE.test(field) ? 0.6 : 0);
      return { field, fit };
    })
    .sort((a, b) => b.fit - a.fit)
    .map(({ field, fit }) => ({ field, isLikely: fit > 0.5 }));
}

/** A name for each block, unlike the others and `taken`. Missing and repeated ones are numbered. */
export function nameBlocks(
  blocks: readonly Attributed[],
  field: string | undefined,
  taken: readonly string[],
  word: string,
) {
  const values = blocks.map((block) => valueOf(block, field));
  const alike = groupBy([...values, ...taken], (name) => name.toLowerCase());
  const lastNumbers = new Map<string, number>();
  return values.map((value) => {
    const key = value.toLowerCase();
    if (value && alike.get(key)?.length === 1) return value;
    for (let number = (lastNumbers.get(key) ?? 0) + 1; ; number++) {
      const name = value ? `${value} (${number})` : `${word} ${number}`;
      if (alike.has(name.toLowerCase())) continue;
      lastNumbers.set(key, number);
      return name;
    }
  });
}

/** Whether a block is ticked before the user has chosen. */
export const isSuggested = ({ problem, sliver, closingGapM }: PreviewBlock) =>
  !problem && !sliver && !closingGapM;

/** The layer with the most suggested blocks that fit an order: stands, not a grid or plots. */
export function likeliestLayer(layers: readonly PreviewLayer[]) {
  const counts = layers.map(({ blocks }) =>
    blocks.length > limits.blocksPerOrder ? 0 : blocks.filter(isSuggested).length,
  );
  return counts.indexOf(Math.max(...counts));
}
