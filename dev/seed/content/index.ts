import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { contentSchema, type Content, type ContentKind } from '../../../src/domain/content/schemas';
import { DAY_MS } from '../../../src/domain/time/durations';
import { SAMPLE_MEDIA_ORIGIN } from '../../sampleMedia';
import { writeDocuments, type DocumentWrite } from '../batches';
import { readImageDataUri } from '../images';
import { CAMPAIGNS } from './campaigns';
import { INFANT_TIPS } from './infantTips';
import { MASCOT_MESSAGES } from './mascotMessages';
import { NEWBORN_TIPS } from './newbornTips';
import { NEWS } from './news';
import { PREGNANCY_TIPS } from './pregnancyTips';
import { TODDLER_TIPS } from './toddlerTips';
import type { SampleArticle } from './types';
import { VIDEOS } from './videos';

const LOCALES = contentSchema.shape.locale.options;

/** Later stages come first, so a list starts with the tips that are new at the selected age. */
const TIPS = [...PREGNANCY_TIPS, ...TODDLER_TIPS, ...INFANT_TIPS, ...NEWBORN_TIPS];

/** The schema fills in each omitted field, as a null that queries can match. */
const storedFieldsSchema = contentSchema.omit({ id: true, publishedAt: true, expiresAt: true });

type SampleContent = Pick<Content, 'id' | 'kind' | 'locale' | 'title' | 'body' | 'publishedAt'> &
  Partial<Content>;

function createWrite({ id, publishedAt, expiresAt, ...fields }: SampleContent): DocumentWrite {
  return {
    path: `content/${fields.kind}-${id}-${fields.locale}`,
    fields: {
      ...storedFieldsSchema.parse({ ...fields, isPublished: true }),
      publishedAt: Timestamp.fromMillis(publishedAt),
      expiresAt: expiresAt ? Timestamp.fromMillis(expiresAt) : null,
    },
  };
}

function createArticleWrites(kind: ContentKind, articles: SampleArticle[], now: number) {
  return articles.flatMap((article, index) =>
    LOCALES.map((locale) => {
      const { id, image, publishedDaysAgo = index + 1, expiresInDays } = article;
      const { title, summary, paragraphs } = article[locale];
      return createWrite({
        ...article,
        kind,
        locale,
        title,
        summary,
        body: paragraphs.join('\n\n'),
        imageUrl: readImageDataUri(image),
        mediaUrl: kind === 'video' ? `${SAMPLE_MEDIA_ORIGIN}/videos/${id}.mp4` : null,
        publishedAt: now - publishedDaysAgo * DAY_MS,
        expiresAt: expiresInDays ? now + expiresInDays * DAY_MS : null,
      });
    }),
  );
}

function createMascotWrites(now: number) {
  return MASCOT_MESSAGES.flatMap((message, index) =>
    LOCALES.map((locale) =>
      createWrite({
        ...message,
        kind: 'mascot',
        locale,
        title: message[locale],
        body: message[locale],
        publishedAt: now - (index + 1) * DAY_MS,
      }),
    ),
  );
}

export function seedContent(firestore: Firestore, now: number): Promise<void> {
  return writeDocuments(firestore, [
    ...createArticleWrites('news', NEWS, now),
    ...createArticleWrites('campaign', CAMPAIGNS, now),
    ...createArticleWrites('tip', TIPS, now),
    ...createArticleWrites('video', VIDEOS, now),
    ...createMascotWrites(now),
  ]);
}
