import { createContext, useContext } from 'react';
import { Platform } from 'react-native';
import { useIsWide } from '@hooks/useIsWide';

export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

/** On a PC, Enter in a box submits its form. On a phone's keyboard the key only ends the typing. */
export function useSubmitOnEnter() {
  const submit = useContext(SubmitContext);
  return useIsWide() && Platform.OS === 'web' ? submit : undefined;
}
