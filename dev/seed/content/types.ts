import type { Content } from '../../../src/domain/content/schemas';

type Audience = Partial<
  Pick<
    Content,
    'minAgeMonths' | 'maxAgeMonths' | 'minPregnancyWeeks' | 'maxPregnancyWeeks' | 'timeOfDay'
  >
>;

interface ArticleText {
  title: string;
  summary: string;
  paragraphs: string[];
}

export interface SampleArticle extends Audience, Record<Content['locale'], ArticleText> {
  id: string;
  /** The path of an SVG file in dev/media, without the extension. */
  image: string;
  /** Without it, the article is dated by its index, so that lists keep the order of the file. */
  publishedDaysAgo?: number;
  expiresInDays?: number;
}

export interface SampleMascotMessage extends Audience, Record<Content['locale'], string> {
  id: string;
}
