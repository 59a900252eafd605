import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { VideoView } from '@/platform/VideoView';

// The native side of the adapter under test.
jest.mock('react-native-webview', () => ({ WebView: () => null }));

function renderVideoView() {
  const handlers = { onReady: jest.fn(), onError: jest.fn() };
  render(<VideoView url="https://media.example/a.mp4" title="Lullaby" {...handlers} />);
  return { ...handlers, webView: screen.UNSAFE_getByType(WebView) };
}

it.each([
  ['about:blank', true],
  ['https://media.example/a.mp4', false],
  ['dakko://settings', false],
])('answers a navigation to %s with %s', (url, expected) => {
  const { webView } = renderVideoView();

  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

it.each([
  ['ready', 'onReady'],
  ['error', 'onError'],
] as const)('passes the message %s to %s', (data, handlerName) => {
  const { webView, ...handlers } = renderVideoView();

  fireEvent(webView, 'message', { nativeEvent: { data } });

  expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
});
