import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeProvider';
import { useToast } from '@/hooks/common/useToast';

/** One-tap changes to a child. A failure shows as a toast. */
export function useChildActions() {
  const { t } = useTranslation();
  const { care } = useRuntime();
  const { showSuccess, showFailure } = useToast();

  function selectChild(childId: string): void {
    care.selectChild(childId).catch(showFailure);
  }

  function setFirstBirthDate(childId: string, birthDate: string): void {
    const undoAction = {
      label: t('children.undoBirthDate'),
      onPress: () => void care.updateChild(childId, { birthDate: null }).catch(showFailure),
    };
    care
      .updateChild(childId, { birthDate })
      .then(() => showSuccess(t('children.birthDateSaved'), undoAction), showFailure);
  }

  return { selectChild, setFirstBirthDate };
}
