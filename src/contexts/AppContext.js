import { createContext, useContext } from 'react';

export const AppContext = createContext(null);

/** The services, the bank and the stores, as `createStores` made them. */
export const useApp = () => useContext(AppContext);
