import { createContext, useContext } from 'react';

export const SelectionContext = createContext<{ orderId?: string; blockId?: string } | undefined>(
  undefined,
);

/** In a list on a wide screen: the parameters of the detail that is open beside it. */
export const useSelection = () => useContext(SelectionContext);
