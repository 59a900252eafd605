import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  Divider,
  ErrorText,
  Notice,
  Row,
  Screen,
  ScrollBody,
  StackHeader,
  Text,
} from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import type { Child } from '@/domain/children/schemas';
import {
  parsePastedText,
  type PastedExport,
  type PasteProblem,
} from '@/domain/transfer/pastedText';
import { useAction } from '@/hooks/common/useAction';
import { useTransferText } from '@/hooks/transfer/useTransferText';

import { ChildHeading } from './ChildHeading';
import { RecentImports } from './RecentImports';

const STEPS = ['open', 'copy', 'paste'] as const;

function Step({ step, stepNumber }: { step: (typeof STEPS)[number]; stepNumber: number }) {
  const { t } = useTranslation();
  return (
    <Row gap="3" alignItems="flex-start">
      <Column width={44} alignItems="center">
        <Column
          width={28}
          height={28}
          alignItems="center"
          justifyContent="center"
          borderRadius="pill"
          backgroundColor="primary"
        >
          <Text variant="detailStrong" color="on-primary" maxFontSizeMultiplier={1.3}>
            {stepNumber}
          </Text>
        </Column>
      </Column>
      <Column flex={1} gap="0.5" paddingTop="0.5">
        <Text variant="strong">{t(`transfer.import.steps.${step}.title`)}</Text>
        <Text variant="detail" color="muted">
          {t(`transfer.import.steps.${step}.detail`)}
        </Text>
      </Column>
    </Row>
  );
}

interface ImportStartProps {
  uid: string;
  child: Child;
  onPaste(pasted: PastedExport): void;
}

export function ImportStart({ uid, child, onPaste }: ImportStartProps) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { describePasteProblem } = useTransferText();
  const [problem, setProblem] = useState<PasteProblem | null>(null);
  const paste = useAction(async () => {
    setProblem(null);
    const result = parsePastedText(await clipboard.readText());
    if (result.kind === 'export') onPaste(result);
    else setProblem(result);
  });

  const footer = (
    <>
      {problem && (
        <Notice tone="danger" icon="alert-circle-outline" {...describePasteProblem(problem)} />
      )}
      <ErrorText message={paste.failureReason && t('transfer.import.clipboardFailed')} />
      <Button
        icon="content-paste"
        label={t('transfer.import.paste')}
        isBusy={paste.isBusy}
        onPress={() => paste.run()}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('transfer.import.title')} />} footer={footer}>
      <ScrollBody>
        <Card gap="4">
          <ChildHeading child={child} detail={t('transfer.import.intro')} />
          <Divider />
          {STEPS.map((step, index) => (
            <Step key={step} step={step} stepNumber={index + 1} />
          ))}
        </Card>
        <Text variant="detail" color="muted" paddingHorizontal="1">
          {t('transfer.import.reassurance')}
        </Text>
        <RecentImports uid={uid} childId={child.id} />
      </ScrollBody>
    </Screen>
  );
}
