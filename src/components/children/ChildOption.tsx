import { useTranslation } from 'react-i18next';

import { Badge, Column, Icon, Row, Tappable, Text } from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { useFamily } from '@/hooks/caregivers/useFamily';
import { useChildText } from '@/hooks/children/useChildText';

import { ChildAvatar } from './ChildAvatar';

interface ChildOptionProps {
  child: Child;
  isActive: boolean;
  onPress(): void;
}

/** One child in a choice of the active child. */
export function ChildOption({ child, isActive, onPress }: ChildOptionProps) {
  const { t } = useTranslation();
  const { getChildName, getAgeText } = useChildText();
  const { isOwner, getOwnerNickname } = useFamily();
  const sharedByText = isOwner(child)
    ? null
    : t('caregivers.sharedBy', { nickname: getOwnerNickname(child) });
  return (
    <Tappable
      role="radio"
      label={[getChildName(child), getAgeText(child), sharedByText].filter(Boolean).join(', ')}
      isChecked={isActive}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="3"
      paddingVertical="2.5"
    >
      <ChildAvatar child={child} size={48} />
      <Column flex={1}>
        <Text variant="heading">{getChildName(child)}</Text>
        <Text variant="detail" color="muted">
          {getAgeText(child)}
        </Text>
        {sharedByText && (
          <Row marginTop="1">
            <Column flexShrink={1}>
              <Badge tone="milk" icon="account-multiple-outline" label={sharedByText} />
            </Column>
          </Row>
        )}
      </Column>
      <Icon
        name={isActive ? 'check-circle' : 'circle-outline'}
        color={isActive ? 'primary' : 'muted'}
        size={26}
      />
    </Tappable>
  );
}
