import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { VideoViewProps } from '@/services/types';

/** Stays in the loading state until a test calls `emitVideoEvent`. */
export function TestVideoView({ title }: VideoViewProps) {
  return <View aria-label={title} />;
}

/** The URL in the mounted player, or null without one. */
export function getPlayerUrl(): string | null {
  return screen.UNSAFE_queryByType(TestVideoView)?.props.url ?? null;
}

export function emitVideoEvent(handlerName: 'onReady' | 'onError'): void {
  act(() => screen.UNSAFE_getByType(TestVideoView).props[handlerName]());
}
