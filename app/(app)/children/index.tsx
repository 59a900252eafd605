import { useTranslation } from 'react-i18next';

import { ChildList } from '@/components/children/ChildList';
import { ChildrenScreen } from '@/components/children/ChildrenScreen';

export default function ChildListScreen() {
  const { t } = useTranslation();
  return (
    <ChildrenScreen title={t('children.title')}>
      <ChildList />
    </ChildrenScreen>
  );
}
