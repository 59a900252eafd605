import { isTextInput, listOwnTextNodes } from './elements';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** The limits never reach the DOM, so they are read from the components that rendered `element`. */
function getMaxScale(element: Element): number {
  const host: Fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
  for (let fiber = host?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (maxScale) return maxScale;
  }
  return element.parentElement?.matches('[data-scaled]')
    ? getMaxScale(element.parentElement)
    : Infinity;
}

/**
 * Multiplies font sizes and line heights as a phone's text size setting does. Unlike on a phone,
 * `useWindowDimensions().fontScale` stays 1 and `adjustsFontSizeToFit` shrinks nothing.
 */
export function scaleText(fontScale: number): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[data-scaled] {
    font-size: var(--scaled-font-size) !important;
    line-height: var(--scaled-line-height) !important;
  }`);
  document.adoptedStyleSheets = [sheet];

  function updateSizes(): void {
    sheet.disabled = true;
    const unscaledTexts = [...document.querySelectorAll<HTMLElement>('body *:not(svg *)')]
      .filter((element) => isTextInput(element) || listOwnTextNodes(element).length > 0)
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of unscaledTexts) {
      const scale = Math.min(fontScale, getMaxScale(element));
      const scaleLength = (length: string) =>
        length === 'normal' ? length : `${parseFloat(length) * scale}px`;
      element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
      element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
      element.dataset.scaled = '';
    }
    sheet.disabled = false;
  }

  new MutationObserver(updateSizes).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
