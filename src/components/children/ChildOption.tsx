import { Column, Icon, Tappable, Text } from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { useChildText } from '@/hooks/children/useChildText';

import { ChildAvatar } from './ChildAvatar';

interface ChildOptionProps {
  child: Child;
  isActive: boolean;
  onPress(): void;
}

/** One child in a choice of the active child. */
export function ChildOption({ child, isActive, onPress }: ChildOptionProps) {
  const { getChildName, getAgeText } = useChildText();
  return (
    <Tappable
      role="radio"
      label={`${getChildName(child)}, ${getAgeText(child)}`}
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
      </Column>
      <Icon
        name={isActive ? 'check-circle' : 'circle-outline'}
        color={isActive ? 'primary' : 'muted'}
        size={26}
      />
    </Tappable>
  );
}
