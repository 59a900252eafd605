import type { MascotPose } from '@/components/illustrations/Mascot';
import { Column, MascotPortrait, Text } from '@/components/ui';

interface AuthIntroProps {
  pose?: MascotPose;
  portraitSize?: number;
  title: string;
  message: string;
}

export function AuthIntro({ pose, portraitSize, title, message }: AuthIntroProps) {
  return (
    <Column gap="1" paddingBottom="1">
      <MascotPortrait pose={pose} size={portraitSize} />
      <Text
        variant="title"
        role="heading"
        textAlign="center"
        marginTop="2"
        maxFontSizeMultiplier={1.1}
      >
        {title}
      </Text>
      <Text color="muted" textAlign="center">
        {message}
      </Text>
    </Column>
  );
}
