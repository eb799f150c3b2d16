import type { JSX } from 'react';
import { WebView } from 'react-native-webview';

export const PagePreview = ({ url, title }: { url: string; title: string }): JSX.Element => (
  <WebView source={{ uri: url }} accessibilityLabel={title} incognito nestedScrollEnabled />
);
