import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Mascot, type MascotPose } from '@/components/illustrations/Mascot';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useRetry } from '@/hooks/common/useRetry';

import { Button } from './Button';
import { Column } from './layout';
import { Text } from './Text';

const REGULAR_LAYOUT = { portraitSize: 148, paddingHorizontal: '4', paddingVertical: '8' } as const;
const NARROW_LAYOUT = { portraitSize: 112, paddingHorizontal: 0, paddingVertical: '4' } as const;

interface EmptyStateProps {
  pose?: MascotPose;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function MascotPortrait({
  pose = 'default',
  size = REGULAR_LAYOUT.portraitSize,
}: {
  pose?: MascotPose;
  size?: number;
}) {
  return (
    <Column
      width={size}
      height={size}
      alignSelf="center"
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor="primary-tint"
    >
      <Mascot pose={pose} size={size * 0.8} />
    </Column>
  );
}

/** Rakko, one sentence and one action. Also the layout of locked, error and result states. */
export function EmptyState({ pose, title, message, action }: EmptyStateProps) {
  const { portraitSize, ...padding } = useIsNarrowWindow() ? NARROW_LAYOUT : REGULAR_LAYOUT;
  return (
    <Column flexGrow={1} justifyContent="center" gap="2" {...padding}>
      <MascotPortrait pose={pose} size={portraitSize} />
      <Text
        variant="subtitle"
        role="heading"
        textAlign="center"
        marginTop="3"
        maxFontSizeMultiplier={1.1}
      >
        {title}
      </Text>
      {message ? (
        <Text color="muted" textAlign="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} alignSelf="center" minWidth={200} marginTop="4" />}
    </Column>
  );
}

interface QueryFallbackProps {
  query: { isError: boolean; refetch(): unknown };
  skeleton: ReactNode;
}

/** What to show while a query has no data: the offline state, the error state or a skeleton. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retry = useRetry(query);

  if (!isOnline) {
    return (
      <EmptyState
        pose="sleeping"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (!query.isError) return skeleton;
  return (
    <EmptyState
      pose="puzzled"
      title={t('common.loadErrorTitle')}
      message={t('common.loadErrorMessage')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
