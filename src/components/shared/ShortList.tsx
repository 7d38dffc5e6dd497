import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

const MORE_AT_ONCE = 30;

interface Props<Item> {
  items: Item[];
  /** How many show at first. */
  first: number;
  children: (shown: Item[]) => ReactNode;
}

/** The start of a long list, where the list cannot scroll by itself. */
export function ShortList<Item>({ items, first, children }: Props<Item>) {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button
          kind="inset"
          label={t('showMore', { count: Math.min(MORE_AT_ONCE, items.length - count) })}
          onPress={() => setCount(count + MORE_AT_ONCE)}
        />
      )}
    </>
  );
}
