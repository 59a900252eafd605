import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JoinPrompt } from '@/components/caregivers/JoinPrompt';
import { EmptyState, ScrollBody } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';
import { useFamily } from '@/hooks/caregivers/useFamily';
import {
  buildChildFields,
  type ChildFormValues,
  EMPTY_CHILD_FORM,
  MAX_CHILD_COUNT,
} from '@/hooks/children/childForm';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';
import { useToast } from '@/hooks/common/useToast';

import { ChildForm } from './ChildForm';

export function NewChildForm() {
  const { t } = useTranslation();
  const { care } = useRuntime();
  const { showSuccess } = useToast();
  const { getChildName } = useChildText();
  const { isOwner } = useFamily();
  // Saving changes both values while this screen is still visible.
  const [{ children, activeChild }] = useState(useChildren());

  async function addChild(values: ChildFormValues): Promise<void> {
    const child = await care.addChild(buildChildFields(values));
    showSuccess(t('children.added', { name: getChildName(child) }));
  }

  if (children.filter(isOwner).length >= MAX_CHILD_COUNT) {
    return (
      <ScrollBody>
        <EmptyState
          title={t('children.limitTitle', { limit: MAX_CHILD_COUNT })}
          message={t('children.limitMessage')}
          action={{ label: t('children.manage'), onPress: () => router.dismissTo('/children') }}
        />
      </ScrollBody>
    );
  }
  return (
    <ChildForm
      initialValues={EMPTY_CHILD_FORM}
      sibling={activeChild}
      intro={children.length === 0 && <JoinPrompt />}
      onSave={addChild}
    />
  );
}
