import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Tone } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

/** An error beside the field or action that it concerns. Renders nothing without `message`. */
export function ErrorText({ message }: { message?: string | null }) {
  useEffect(() => {
    // iOS ignores `aria-live`.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row role="alert" aria-live="polite" gap="1.5" alignItems="flex-start">
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <Text variant="detailMedium" color="danger" flex={1}>
        {message}
      </Text>
    </Row>
  );
}

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** An action below the text. */
  children?: ReactNode;
}

export function Notice({ tone, icon, title, message, children }: NoticeProps) {
  return (
    <Column gap="3" padding="3.5" borderRadius="control" backgroundColor={`${tone}-tint`}>
      <Row
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        gap="2.5"
        alignItems="flex-start"
      >
        <Icon name={icon} color={tone} />
        <Column flex={1} gap="0.5">
          <Text variant="strong" color={tone}>
            {title}
          </Text>
          {message ? <Text variant="detail">{message}</Text> : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}
