import { createContext } from 'react';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';

export type StackLayout = NonNullable<NativeStackNavigatorProps['layout']>;

/** Lets an entry point draw the stacks itself, in place of the native containers. */
export const StackLayoutContext = createContext<StackLayout | undefined>(
  undefined,
);
