import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Text } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';
import type { Child } from '@/domain/children/schemas';
import { useFamily } from '@/hooks/caregivers/useFamily';
import {
  buildChildChanges,
  buildChildForm,
  type ChildFormValues,
} from '@/hooks/children/childForm';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';
import { useAction } from '@/hooks/common/useAction';
import { useToast } from '@/hooks/common/useToast';

import { ChildForm } from './ChildForm';
import { ChildNotFound } from './ChildNotFound';

interface ChildDeletionProps {
  child: Child;
  deletion: ReturnType<typeof useAction<void>>;
}

/** A deletion can follow a loss, so its wording is neutral and shows no mascot. */
function DeleteButton({ child, deletion }: ChildDeletionProps) {
  const { t } = useTranslation();
  const { getChildName } = useChildText();
  const { joinOtherNicknames } = useFamily();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="plain" label={t('children.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('children.deleteTitle')}
          message={t('children.deleteMessage', { name: getChildName(child) })}
          confirmLabel={t('children.deleteConfirm')}
          isBusy={deletion.isBusy}
          errorMessage={deletion.failureText}
          onConfirm={deletion.run}
          onClose={() => {
            setIsConfirming(false);
            deletion.clearFailure();
          }}
        >
          {child.caregiverIds.length > 0 && (
            <Text>{t('children.deleteEndsSharing', { names: joinOtherNicknames(child) })}</Text>
          )}
          <Text color="muted">{t('children.deleteKeepsPoints')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}

function ExistingChildForm({ child, deletion }: ChildDeletionProps) {
  const { t } = useTranslation();
  const { care } = useRuntime();
  const { showSuccess } = useToast();
  const [initialValues] = useState(() => buildChildForm(child));

  async function updateChild(values: ChildFormValues): Promise<void> {
    await care.updateChild(child.id, buildChildChanges(initialValues, values));
    showSuccess(t('children.saved'));
  }

  return (
    <ChildForm initialValues={initialValues} onSave={updateChild}>
      <DeleteButton child={child} deletion={deletion} />
    </ChildForm>
  );
}

export function EditChildForm({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const { care } = useRuntime();
  const { showSuccess } = useToast();
  const child = useChildren().children.find(({ id }) => id === childId);
  const [isDeleted, setIsDeleted] = useState(false);
  const deletion = useAction(async () => {
    await care.deleteChild(childId);
    setIsDeleted(true);
    showSuccess(t('children.deleted'));
    router.dismissTo('/children');
  });

  if (!child) return deletion.isBusy || isDeleted ? null : <ChildNotFound />;
  return <ExistingChildForm child={child} deletion={deletion} />;
}
