import { createContext } from 'react';

/** Opens the sidebar's drawer. Null while the sidebar is beside the page. */
export const OpenNavigationContext = createContext<(() => void) | null>(null);
