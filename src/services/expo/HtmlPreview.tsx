import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { HtmlPreviewProps } from '../views';

function isInitialPage({ url }: WebViewNavigation): boolean {
  return url === 'about:blank';
}

export function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      javaScriptEnabled={false}
      // A URL outside this list would open in the browser without reaching the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isInitialPage}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { flex: 1, backgroundColor: 'transparent' },
});
