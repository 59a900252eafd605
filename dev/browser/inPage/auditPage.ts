import { getTextContrast } from './contrast';
import { getTextBounds, isTextInput, listAncestors, listOwnTextNodes } from './elements';

const MIN_TARGET_SIZE = 44;
const MIN_CONTRAST = 4.5;
const ROUNDING_TOLERANCE = 1;
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
const CONTROL_SELECTOR = [
  'button, a[href], input, textarea, select',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join();
const HIDDEN_SELECTOR = '[aria-hidden="true"], [inert]';
const DISABLED_SELECTOR = '[aria-disabled="true"], [aria-busy="true"], :disabled';

function getSpokenText(node: Node): string {
  if (!(node instanceof Element)) return node.textContent ?? '';
  if (node.matches(HIDDEN_SELECTOR)) return '';
  return node.getAttribute('aria-label') ?? [...node.childNodes].map(getSpokenText).join('');
}

function describeElement(element: Element): string {
  return `"${(getSpokenText(element) || element.outerHTML).slice(0, 60)}"`;
}

function auditControl(element: HTMLElement): string[] {
  if (!element.matches(CONTROL_SELECTOR)) {
    const isPressable = element.matches('[tabindex="0"]:not([role])') && element.offsetHeight > 0;
    return isPressable ? [`control has no role: ${describeElement(element)}`] : [];
  }
  const findings = getSpokenText(element).trim() ? [] : ['control has no name'];
  // The offset size excludes the scale of a pressed control.
  const { offsetWidth: width, offsetHeight: height } = element;
  if (Math.min(width, height) < MIN_TARGET_SIZE) findings.push(`target is ${width}x${height}`);
  return findings.map((finding) => `${finding}: ${describeElement(element)}`);
}

function isBox({ overflowX, backgroundColor }: CSSStyleDeclaration): boolean {
  return overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
}

/** Whether the text leaves a filled or clipping ancestor. Scrolling and an ellipsis are intended. */
function isOverflowing(element: Element, textNode: Node): boolean {
  const { textOverflow, webkitLineClamp, fontSize } = getComputedStyle(element);
  if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') return false;
  const text = getTextBounds(textNode);
  // A font's line box has blank space above and below the glyphs.
  const blankHeight = parseFloat(fontSize) / 4;
  let [isScrollableX, isScrollableY] = [false, false];
  return listAncestors(element).some((ancestor) => {
    const style = getComputedStyle(ancestor);
    isScrollableX ||= /auto|scroll/.test(style.overflowX);
    isScrollableY ||= /auto|scroll/.test(style.overflowY);
    const box = ancestor.getBoundingClientRect();
    if (!isBox(style) || box.height === 0) return false;
    const excessX = Math.max(box.left - text.left, text.right - box.right);
    const excessY = Math.max(box.top - text.top, text.bottom - box.bottom);
    return (
      (!isScrollableX && excessX > ROUNDING_TOLERANCE) || (!isScrollableY && excessY > blankHeight)
    );
  });
}

function auditText(element: HTMLElement): string[] {
  const textNodes = listOwnTextNodes(element);
  if (textNodes.length === 0 && !isTextInput(element)) return [];
  const findings: string[] = [];
  const contrast = element.closest(DISABLED_SELECTOR) ? Infinity : getTextContrast(element);
  if (contrast < MIN_CONTRAST) findings.push(`contrast is ${contrast.toFixed(2)}`);
  if (!isTextInput(element) && textNodes.some((textNode) => isOverflowing(element, textNode))) {
    findings.push('text overflows its box');
  }
  return findings.map((finding) => `${finding}: ${describeElement(element)}`);
}

/** Checks every rendered element that a screen reader reaches, including those scrolled away. */
export function auditPage(): string[] {
  return [...document.querySelectorAll<HTMLElement>('body *:not(svg, svg *)')]
    .filter((element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    )
    .filter((element) => !element.closest(HIDDEN_SELECTOR))
    .flatMap((element) => [...auditControl(element), ...auditText(element)]);
}
