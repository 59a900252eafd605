import type { Clipboard, Services } from '@/services/types';

export const clipboard: Clipboard = {
  readText: () => navigator.clipboard.readText(),
  writeText: (text) => navigator.clipboard.writeText(text),
};

function openInNewTab(content: string, mediaType: string): void {
  window.open(URL.createObjectURL(new Blob([content], { type: `${mediaType};charset=utf-8` })));
}

/** A desktop browser has no share sheet, so the text opens in a new tab. */
export const shareText: Services['shareText'] = async ({ message }) => {
  openInNewTab(message, 'text/plain');
  return true;
};

export const printHtml: Services['printHtml'] = async (html) => openInNewTab(html, 'text/html');
