import { createContext, useContext } from 'react';

/** Where a screen stands: alone, opened beside a list, or there until something is opened. */
export type Pane = 'whole' | 'detail' | 'resting';

export const PaneContext = createContext<Pane>('whole');

export const usePane = () => useContext(PaneContext);
