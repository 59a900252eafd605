/** The text nodes that are direct children of `element`, without the blank ones. */
export function listOwnTextNodes(element: Element): Node[] {
  return [...element.childNodes].filter(
    (node) => node.nodeType === Node.TEXT_NODE && node.textContent?.trim(),
  );
}

export function isTextInput(element: Element): boolean {
  return element.matches('input, textarea');
}

/** `element` first, then each parent up to the root. */
export function listAncestors(element: Element): Element[] {
  return [element, ...(element.parentElement ? listAncestors(element.parentElement) : [])];
}

export function getTextBounds(textNode: Node): DOMRect {
  const range = document.createRange();
  range.selectNode(textNode);
  return range.getBoundingClientRect();
}
