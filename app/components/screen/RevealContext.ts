import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing screen until the view's bottom edge is visible. Null outside a scrolling screen. */
export const RevealContext = createContext<((view: View) => void) | null>(null);
