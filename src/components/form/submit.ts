import { createContext } from 'react';

/** What Enter does in a browser. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);
