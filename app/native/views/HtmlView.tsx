import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '@app/services/NativeViews';

export function HtmlView({
  html,
  accessibilityLabel,
  style,
}: HtmlViewProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      pointerEvents="none"
      style={style}
    >
      <WebView
        source={{ html }}
        // A URL outside this list would open in the browser, bypassing the check below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        javaScriptEnabled={false}
        scrollEnabled={false}
        textZoom={100}
        importantForAccessibility="no-hide-descendants"
        style={styles.webView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
