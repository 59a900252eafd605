import type { VideoViewProps } from '@/services/types';

const VIDEO_STYLE = { width: '100%', height: '100%', backgroundColor: 'black' };

/** react-native-webview has no web build, so the preview plays the file in the page itself. */
export function BrowserVideoView({ url, title, onReady, onError }: VideoViewProps) {
  return (
    <video
      src={url}
      aria-label={title}
      controls
      autoPlay
      playsInline
      style={VIDEO_STYLE}
      onLoadedMetadata={onReady}
      onError={onError}
    />
  );
}
