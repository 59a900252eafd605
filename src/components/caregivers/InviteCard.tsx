import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, Column, Divider, ErrorText, Row, Text } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import { formatInviteCode, getInviteLink } from '@/domain/caregivers/inviteCode';
import type { InviteState } from '@/hooks/caregivers/useInvite';
import { useAction } from '@/hooks/common/useAction';
import { useFormat } from '@/hooks/common/useFormat';
import { useToast } from '@/hooks/common/useToast';
import type { Invite } from '@/services/caregivers';

import { QrCode } from './QrCode';

const QR_CODE_SIZE = 196;

interface InviteCardProps extends Pick<InviteState, 'creation' | 'cancellation'> {
  invite: Invite;
  childName: string;
}

/** An open invite, with the ways to pass it on, replace it and cancel it. */
export function InviteCard({ invite, childName, creation, cancellation }: InviteCardProps) {
  const { t } = useTranslation();
  const { clipboard, shareText } = useServices();
  const { formatDate } = useFormat();
  const { showSuccess } = useToast();
  const code = formatInviteCode(invite.code);
  const link = getInviteLink(invite.code);
  const expiry = t('caregivers.invite.expiry', {
    date: formatDate(invite.expiresAt, 'monthDay'),
    time: formatDate(invite.expiresAt, 'time'),
  });

  const copy = useAction(async () => {
    await clipboard.writeText(code);
    showSuccess(t('caregivers.invite.copied'));
  });
  const share = useAction(() =>
    shareText({
      title: t('caregivers.invite.shareTitle'),
      message: t('caregivers.invite.shareMessage', { name: childName, code, expiry, link }),
    }),
  );

  return (
    <Card gap="3" paddingBottom="1">
      <Column alignItems="center" gap="3">
        <Badge tone="points" icon="clock-outline" label={t('caregivers.invite.waiting')} />
        <Column
          accessible
          role="img"
          aria-label={t('caregivers.invite.qrLabel')}
          borderWidth={1}
          borderColor="border"
          borderRadius="control"
          overflow="hidden"
        >
          <QrCode payload={link} size={QR_CODE_SIZE} />
        </Column>
        <Column alignItems="center" gap="0.5">
          <Text
            variant="heading"
            fontSize={22}
            letterSpacing={1}
            maxFontSizeMultiplier={1.1}
            textAlign="center"
          >
            {code}
          </Text>
          <Text variant="detail" color="muted" textAlign="center">
            {expiry}
          </Text>
        </Column>
      </Column>
      <Row gap="2" alignItems="stretch">
        <Button
          flex={1}
          variant="secondary"
          icon="content-copy"
          label={t('caregivers.invite.copy')}
          onPress={() => copy.run()}
        />
        <Button
          flex={1}
          icon="export-variant"
          label={t('caregivers.invite.share')}
          onPress={() => share.run()}
        />
      </Row>
      <ErrorText message={copy.failureText ?? share.failureText} />
      <Text variant="detail" color="muted">
        {t('caregivers.invite.hint')}
      </Text>
      <ErrorText message={creation.failureText ?? cancellation.failureText} />
      <Column gap="1">
        <Divider />
        <Row flexWrap="wrap" justifyContent="space-around">
          <Button
            variant="plain"
            paddingHorizontal="2"
            label={t('caregivers.invite.replace')}
            isBusy={creation.isBusy}
            onPress={() => {
              cancellation.clearFailure();
              if (!cancellation.isBusy) void creation.run();
            }}
          />
          <Button
            variant="plain"
            paddingHorizontal="2"
            label={t('caregivers.invite.cancel')}
            isBusy={cancellation.isBusy}
            onPress={() => {
              creation.clearFailure();
              if (!creation.isBusy) void cancellation.run();
            }}
          />
        </Row>
      </Column>
    </Card>
  );
}
