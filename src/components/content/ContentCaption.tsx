import { Overline } from '@/components/ui';
import type { Content } from '@/domain/content/schemas';
import { useContentText } from '@/hooks/content/useContentText';

import { KIND_APPEARANCES } from './kindAppearances';

export function ContentCaption({ content }: { content: Content }) {
  const { getCaption } = useContentText();
  return <Overline color={KIND_APPEARANCES[content.kind].tone}>{getCaption(content)}</Overline>;
}
