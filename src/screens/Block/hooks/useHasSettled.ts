import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** False while the second half of a double tap, meant for what was here before, could still land. */
export function useHasSettled() {
  const [hasSettled, setSettled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setSettled(false);
      };
    }, []),
  );
  return hasSettled;
}
