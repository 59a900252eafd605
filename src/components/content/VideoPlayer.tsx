import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, Column, Icon, type IconName, Tappable, Text, TOUCH_TARGET } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import { useColors } from '@/context/ThemeProvider';
import { getPlayableUrl } from '@/domain/content/player';
import type { Content } from '@/domain/content/schemas';
import { SECOND_MS } from '@/domain/time/durations';
import { useIsOnline } from '@/hooks/common/useNetwork';

import { VIDEO_ASPECT_RATIO, VideoPoster } from './VideoPoster';

export const VIDEO_LOAD_TIMEOUT_MS = 20 * SECOND_MS;

type PlayerStatus = 'idle' | 'loading' | 'ready' | 'failed';

interface PlayerMessageProps {
  /** Without it, a spinner is shown. */
  icon?: IconName;
  text: string;
  children?: ReactNode;
}

function PlayerMessage({ icon, text, children }: PlayerMessageProps) {
  const colors = useColors();
  return (
    <Column
      aria-live="polite"
      aspectRatio={VIDEO_ASPECT_RATIO}
      alignItems="center"
      justifyContent="center"
      gap="2"
      padding="3"
      backgroundColor="deep-violet"
    >
      {icon ? (
        <Icon name={icon} color="on-deep" size={28} />
      ) : (
        <ActivityIndicator size="large" color={colors['on-deep']} />
      )}
      <Text variant="strong" color="on-deep" textAlign="center">
        {text}
      </Text>
      {children}
    </Column>
  );
}

function PlayerBody({ content }: { content: Content }) {
  const { t } = useTranslation();
  const { VideoView, allowedMediaOrigins, clock } = useServices();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<PlayerStatus>('idle');
  const url = getPlayableUrl(content.mediaUrl, allowedMediaOrigins);
  const startLoading = () => setStatus('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    return clock.scheduleTimeout(() => setStatus('failed'), VIDEO_LOAD_TIMEOUT_MS);
  }, [status, clock]);

  if (!url) return <PlayerMessage icon="video-off-outline" text={t('content.player.blocked')} />;
  // A video that has started plays on from its buffer.
  if (!isOnline && status !== 'ready') {
    return <PlayerMessage icon="cloud-off-outline" text={t('content.player.offline')} />;
  }
  if (status === 'idle') {
    return (
      <Tappable label={t('content.player.play')} onPress={startLoading}>
        <VideoPoster content={content} />
      </Tappable>
    );
  }
  if (status === 'failed') {
    return (
      <PlayerMessage icon="alert-circle-outline" text={t('content.player.failed')}>
        <Button
          variant="secondary"
          label={t('common.retry')}
          minHeight={TOUCH_TARGET}
          minWidth={120}
          onPress={startLoading}
        />
      </PlayerMessage>
    );
  }
  return (
    <Column position="relative" aspectRatio={VIDEO_ASPECT_RATIO}>
      <VideoView
        url={url}
        title={content.title}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <View style={StyleSheet.absoluteFill}>
          <PlayerMessage text={t('content.player.loading')} />
        </View>
      )}
    </Column>
  );
}

/** Loads nothing until Play is pressed, so that opening a video never wakes a baby. */
export function VideoPlayer({ content }: { content: Content }) {
  return (
    <Column overflow="hidden" borderRadius="card">
      <PlayerBody content={content} />
    </Column>
  );
}
