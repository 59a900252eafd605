const PHONE_LAYOUT_CSS = `
  /* A multiline input grows with its text. */
  textarea { field-sizing: content }

  /* A covered screen keeps its size. At a size of 0, a virtualized list would render every row. */
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }
`;

/** Overrides the browser's layout where it differs from a phone's. */
export function applyPhoneLayout(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_LAYOUT_CSS}</style>`);
}
