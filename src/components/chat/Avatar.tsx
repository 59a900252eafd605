import { Column, Icon, Text } from '@/components/ui';
import { pickTone } from '@/theme/colors';

const AVATAR_SIZE = 36;

/** Decorative. `nickname` is null for a deleted account. */
export function Avatar({ nickname }: { nickname: string | null }) {
  const tone = pickTone(nickname ?? '');
  const [initial] = nickname ?? '';
  return (
    <Column
      aria-hidden
      width={AVATAR_SIZE}
      height={AVATAR_SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor={initial ? `${tone}-tint` : 'border'}
    >
      {initial ? (
        <Text variant="strong" color={tone} maxFontSizeMultiplier={1.2}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="account-outline" color="muted" size={20} />
      )}
    </Column>
  );
}
