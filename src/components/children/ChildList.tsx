import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { JoinPrompt } from '@/components/caregivers/JoinPrompt';
import { RevokedShareNotices } from '@/components/caregivers/RevokedShareNotices';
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
import { getFamilyHref } from '@/domain/caregivers/routes';
import type { Child } from '@/domain/children/schemas';
import { useFamily } from '@/hooks/caregivers/useFamily';
import { MAX_CHILD_COUNT } from '@/hooks/children/childForm';
import { useChildActions } from '@/hooks/children/useChildActions';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';

import { ChildOption } from './ChildOption';

const LINK_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '2',
  minHeight: TOUCH_TARGET,
} as const;

function DetailsLink({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { getChildName, getDateText } = useChildText();
  const canEdit = useFamily().isOwner(child);
  const name = getChildName(child);
  return (
    <Tappable
      label={t(canEdit ? 'children.editLabel' : 'caregivers.details.label', { name })}
      onPress={() => router.navigate(`/children/${child.id}`)}
      {...LINK_STYLE}
    >
      <Text variant="detail" color="muted" flex={1}>
        {getDateText(child)}
      </Text>
      <Row gap="1">
        <Icon name={canEdit ? 'pencil-outline' : 'information-outline'} color="primary" size={16} />
        <Text variant="detailStrong" color="primary">
          {t(canEdit ? 'children.edit' : 'caregivers.details.action')}
        </Text>
      </Row>
    </Tappable>
  );
}

function FamilyLink({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { getChildName } = useChildText();
  const { joinOtherNicknames } = useFamily();
  const isShared = child.caregiverIds.length > 0;
  const text = isShared
    ? t('caregivers.sharedWith', { names: joinOtherNicknames(child) })
    : t('caregivers.notShared');
  return (
    <Tappable
      label={`${t('caregivers.openLabel', { name: getChildName(child) })}, ${text}`}
      onPress={() => router.navigate(getFamilyHref(child.id))}
      {...LINK_STYLE}
    >
      <Text variant="detail" color="muted" flex={1} numberOfLines={1}>
        {text}
      </Text>
      <Row gap="1">
        <Icon name="account-multiple-outline" color="primary" size={16} />
        <Text variant="detailStrong" color="primary">
          {t(isShared ? 'caregivers.open' : 'caregivers.start')}
        </Text>
      </Row>
    </Tappable>
  );
}

function ChildCard({ child, isActive }: { child: Child; isActive: boolean }) {
  const { selectChild } = useChildActions();
  return (
    <Card paddingVertical="1" borderColor={isActive ? 'primary' : 'border'}>
      <ChildOption child={child} isActive={isActive} onPress={() => selectChild(child.id)} />
      <Divider />
      <DetailsLink child={child} />
      <Divider />
      <FamilyLink child={child} />
    </Card>
  );
}

export function ChildList() {
  const { t } = useTranslation();
  const { children, activeChild } = useChildren();
  const { isOwner } = useFamily();
  const openNewChild = () => router.navigate('/children/new');

  if (children.length === 0) {
    return (
      <ScrollBody>
        <RevokedShareNotices />
        <EmptyState
          title={t('children.emptyTitle')}
          message={t('children.emptyMessage')}
          action={{ label: t('children.add'), onPress: openNewChild }}
        />
        <JoinPrompt />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      <RevokedShareNotices />
      {children.map((child) => (
        <ChildCard key={child.id} child={child} isActive={child.id === activeChild?.id} />
      ))}
      {children.filter(isOwner).length < MAX_CHILD_COUNT ? (
        <Button variant="secondary" icon="plus" label={t('children.add')} onPress={openNewChild} />
      ) : (
        <Notice
          tone="primary"
          icon="information-outline"
          title={t('children.limitTitle', { limit: MAX_CHILD_COUNT })}
          message={t('children.limitMessage')}
        />
      )}
      <JoinPrompt />
      {children.length > 1 && (
        <Text variant="detail" color="muted" paddingHorizontal="2">
          {t('children.listHint')}
        </Text>
      )}
    </ScrollBody>
  );
}
