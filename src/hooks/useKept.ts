import { useCallback, useState } from 'react';
import { addNotice } from '@store/notices';
import { replica } from '@store/workspace';

export const kept = <Value>(key: string) => replica().kept.get<Value>(key);

/** `undefined` forgets the value. */
export const keep = (key: string, value: unknown) =>
  replica().kept.set(key, value).catch(addNotice);

/** State that survives a restart, for this user on this device. `key` must not change. */
export function useKept<Value>(key: string) {
  const [value, setValue] = useState(() => kept<Value>(key));
  const update = useCallback(
    (next: Value | undefined) => {
      setValue(next);
      void keep(key, next);
    },
    [key],
  );
  return [value, update] as const;
}
