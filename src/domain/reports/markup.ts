import escapeHtml from 'escape-html';

/** HTML that is safe to insert. Only `markup` creates it. */
export interface Markup {
  readonly html: string;
}

type Content = Markup | string | number | false | null | undefined | Content[];

function renderContent(content: Content): string {
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'string' || typeof content === 'number')
    return escapeHtml(String(content));
  return content ? content.html : '';
}

/** A template tag that escapes every inserted value except other `Markup`. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    html: literals.map((literal, index) => literal + renderContent(contents[index])).join(''),
  };
}
