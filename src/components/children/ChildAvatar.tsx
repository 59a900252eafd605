import { Column, Icon, Text } from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { useChildren } from '@/hooks/children/useChildren';

const AVATAR_TONES = ['primary', 'points', 'sleep', 'bath', 'breast', 'milk'] as const;

/** The tone follows the child's index, so that twins with the same initial still differ. */
export function ChildAvatar({ child, size = 44 }: { child: Child; size?: number }) {
  const childIndex = useChildren().children.findIndex(({ id }) => id === child.id);
  const tone = AVATAR_TONES[childIndex % AVATAR_TONES.length] ?? 'primary';
  const [initial] = [...child.name];

  return (
    <Column
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor={`${tone}-tint`}
    >
      {initial ? (
        <Text variant="subtitle" fontSize={size * 0.46} color={tone} maxFontSizeMultiplier={1}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="baby-face-outline" color={tone} size={size * 0.6} />
      )}
    </Column>
  );
}
