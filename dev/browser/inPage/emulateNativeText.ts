import type { TextProps } from 'react-native';

import { isTextInput, listOwnTextNodes } from './elements';

const STYLES = `
  [data-scaled] {
    font-size: var(--scaled-font-size) !important;
    line-height: var(--scaled-line-height) !important;
  }
  [data-line-limit] {
    display: -webkit-box !important;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: var(--line-limit);
    overflow: hidden;
  }
  [data-line-limit='1'] {
    display: block !important;
    white-space: nowrap !important;
    text-overflow: ellipsis;
  }`;

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** The limits never reach the DOM, so they are read from the components that rendered `element`. */
function readTextProps(element: Element): TextProps {
  const host: Fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
  const props: TextProps = {};
  for (let fiber = host?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    props.allowFontScaling ??= fiber.memoizedProps?.allowFontScaling;
    props.maxFontSizeMultiplier ??= fiber.memoizedProps?.maxFontSizeMultiplier;
    props.numberOfLines ??= fiber.memoizedProps?.numberOfLines;
  }
  return props;
}

/**
 * Applies a phone's text size setting, and the `Text` props that the web build ignores. Unlike on a
 * phone, `useWindowDimensions().fontScale` stays 1 and `adjustsFontSizeToFit` shrinks nothing.
 */
export function emulateNativeText(fontScale: number): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(STYLES);
  document.adoptedStyleSheets = [sheet];

  function updateTexts(): void {
    sheet.disabled = true;
    const unscaledTexts = [...document.querySelectorAll<HTMLElement>('body *:not(svg *)')]
      .filter((element) => isTextInput(element) || listOwnTextNodes(element).length > 0)
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of unscaledTexts) {
      const {
        allowFontScaling = true,
        maxFontSizeMultiplier,
        numberOfLines,
      } = readTextProps(element);
      const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
      const scaleLength = (length: string) =>
        length === 'normal' ? length : `${parseFloat(length) * scale}px`;
      element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
      element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
      element.dataset.scaled = '';
      if (numberOfLines && !isTextInput(element)) {
        element.style.setProperty('--line-limit', String(numberOfLines));
        element.dataset.lineLimit = String(numberOfLines);
      }
    }
    sheet.disabled = false;
  }

  new MutationObserver(updateTexts).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
