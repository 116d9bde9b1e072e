import { createContext } from 'react';

/** Whether a sheet lies over the screen's content. */
export const CoveredContext = createContext(false);
