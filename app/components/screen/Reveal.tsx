import { type ReactElement, type ReactNode, useContext, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RevealContext } from './RevealContext';

interface RevealProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Scrolls the screen to `children` when they appear below its visible part. */
export function Reveal({ children, style }: RevealProps): ReactElement {
  const view = useRef<View>(null);
  const isRevealed = useRef(false);
  const revealView = useContext(RevealContext);

  // Later layouts come from edits elsewhere in the form, which must not scroll it.
  function revealOnce(): void {
    if (view.current && !isRevealed.current) {
      isRevealed.current = true;
      revealView?.(view.current);
    }
  }

  return (
    <View ref={view} onLayout={revealOnce} style={style}>
      {children}
    </View>
  );
}
