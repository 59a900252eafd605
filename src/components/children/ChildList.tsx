import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Divider,
  EmptyState,
  Icon,
  Notice,
  Row,
  ScrollBody,
  Tappable,
  Text,
  TOUCH_TARGET,
} from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { MAX_CHILD_COUNT } from '@/hooks/children/childForm';
import { useChildActions } from '@/hooks/children/useChildActions';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';

import { ChildOption } from './ChildOption';

function ChildCard({ child, isActive }: { child: Child; isActive: boolean }) {
  const { t } = useTranslation();
  const { getChildName, getDateText } = useChildText();
  const { selectChild } = useChildActions();
  return (
    <Card paddingVertical="1" borderColor={isActive ? 'primary' : 'border'}>
      <ChildOption child={child} isActive={isActive} onPress={() => selectChild(child.id)} />
      <Divider />
      <Tappable
        label={t('children.editLabel', { name: getChildName(child) })}
        onPress={() => router.navigate(`/children/${child.id}`)}
        flexDirection="row"
        alignItems="center"
        gap="2"
        minHeight={TOUCH_TARGET}
      >
        <Text variant="detail" color="muted" flex={1}>
          {getDateText(child)}
        </Text>
        <Row gap="1">
          <Icon name="pencil-outline" color="primary" size={16} />
          <Text variant="detailStrong" color="primary">
            {t('children.edit')}
          </Text>
        </Row>
      </Tappable>
    </Card>
  );
}

export function ChildList() {
  const { t } = useTranslation();
  const { children, activeChild } = useChildren();
  const openNewChild = () => router.navigate('/children/new');

  if (children.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          title={t('children.emptyTitle')}
          message={t('children.emptyMessage')}
          action={{ label: t('children.add'), onPress: openNewChild }}
        />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      {children.map((child) => (
        <ChildCard key={child.id} child={child} isActive={child.id === activeChild?.id} />
      ))}
      {children.length < MAX_CHILD_COUNT ? (
        <Button variant="secondary" icon="plus" label={t('children.add')} onPress={openNewChild} />
      ) : (
        <Notice
          tone="primary"
          icon="information-outline"
          title={t('children.limitTitle', { limit: MAX_CHILD_COUNT })}
          message={t('children.limitMessage')}
        />
      )}
      {children.length > 1 && (
        <Text variant="detail" color="muted" paddingHorizontal="2">
          {t('children.listHint')}
        </Text>
      )}
    </ScrollBody>
  );
}
