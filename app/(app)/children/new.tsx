import { useTranslation } from 'react-i18next';

import { ChildrenScreen } from '@/components/children/ChildrenScreen';
import { NewChildForm } from '@/components/children/NewChildForm';

export default function NewChildScreen() {
  const { t } = useTranslation();
  return (
    <ChildrenScreen title={t('children.add')}>
      <NewChildForm />
    </ChildrenScreen>
  );
}
