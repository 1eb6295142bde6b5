import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import type { HtmlViewProps } from '@app/services/NativeViews';

const FRAME_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};

export function HtmlView({
  html,
  accessibilityLabel,
  style,
}: HtmlViewProps): ReactElement {
  return (
    <View role="img" aria-label={accessibilityLabel} style={style}>
      <iframe
        inert
        sandbox=""
        title={accessibilityLabel}
        srcDoc={html}
        style={FRAME_STYLE}
      />
    </View>
  );
}
