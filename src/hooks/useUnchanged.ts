import { dequal } from 'dequal';
import { useState } from 'react';

/** Keeps the earlier value while a new one equals it, so that what depends on it need not render. */
export function useUnchanged<Value extends object>(value: Value) {
  const [earlier, setEarlier] = useState(value);
  if (dequal(earlier, value)) return earlier;
  setEarlier(value);
  return value;
}
