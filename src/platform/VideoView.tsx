import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import { createPlayerHtml, PLAYER_STATUS_SCRIPT } from '@/domain/content/player';
import type { VideoViewProps } from '@/services/types';

const PLAYER_PAGE_URL = 'about:blank';

/** WebView hands an origin outside this list to the system browser instead of refusing it. */
const ALL_ORIGINS = ['*'];

export function VideoView({ url, title, onReady, onError }: VideoViewProps) {
  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    if (nativeEvent.data === 'ready') onReady();
    if (nativeEvent.data === 'error') onError();
  }

  return (
    <WebView
      source={{ html: createPlayerHtml(url, title) }}
      injectedJavaScript={PLAYER_STATUS_SCRIPT}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => request.url === PLAYER_PAGE_URL}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onMessage={handleMessage}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
