// What a field needs of the screen or sheet that its form is in.
import { createContext, useContext } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { Platform, type View } from 'react-native';
import { useIsWide } from '@hooks/useIsWide';

export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);
export const RevealContext = createContext<((field: View) => void) | undefined>(undefined);

/** On a PC, Enter in a box submits its form. On a phone's keyboard the key only ends the typing. */
export function useSubmitOnEnter() {
  const submit = useContext(SubmitContext);
  return useIsWide() && Platform.OS === 'web' ? submit : undefined;
}

/** A refused form focuses its first wrong field. This ref scrolls to one that is not a text box. */
export function useRevealingRef(register: RefCallBack) {
  const reveal = useContext(RevealContext);
  return (field: View | null) => register(field && { focus: () => reveal?.(field) });
}
