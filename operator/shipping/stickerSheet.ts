import escapeHtml from 'escape-html';
import QRCode from 'qrcode';

import type { Product } from '../../src/domain/points/schemas';
import { formatSerial } from '../../src/domain/points/serial';
import { splitIntoBatches } from '../../src/domain/transfer/batches';

const COLUMN_COUNT = 3;
const ROW_COUNT = 8;
const STICKERS_PER_PAGE = COLUMN_COUNT * ROW_COUNT;

/** The cells match A4 label paper with 24 labels of 66 by 33.9 mm. */
const STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body { color: #000; font-family: 'Hiragino Sans', 'Yu Gothic', 'Noto Sans CJK JP', sans-serif; }
.page { display: grid; grid-template: repeat(${ROW_COUNT}, 33.9mm) / repeat(${COLUMN_COUNT}, 66mm);
  width: 210mm; padding: 12.9mm 6mm 0; background: #fff; }
.page + .page { break-before: page; }
.sticker { display: grid; grid-template: 23mm auto / 23mm minmax(0, 1fr); column-gap: 1mm;
  padding: 2mm 3mm 2mm 2mm; overflow: hidden; }
.label { align-self: center; }
.brand { display: flex; justify-content: space-between; align-items: baseline; font-weight: 700; }
.brand b { font: 700 13pt Georgia, serif; }
.points { font-size: 9pt; white-space: nowrap; }
.product { margin: 0.6mm 0; font-size: 7pt; line-height: 1.3; overflow: hidden; overflow-wrap: anywhere;
  display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }
.hint { font-size: 6pt; }
.code { grid-column: 1 / -1; padding-left: 1mm; text-align: center; white-space: nowrap;
  font: 700 12.5pt/1.2 Menlo, Consolas, 'DejaVu Sans Mono', monospace; }
@media screen {
  body { background: #e4e8e4; }
  .page { height: 297mm; margin: 8mm auto; }
  .sticker { outline: 1px dashed #c4cac4; }
}`;

async function renderSticker(code: string, label: string): Promise<string> {
  // 17 bare digits fit the smallest QR symbol at the highest level of error correction.
  const qrImage = await QRCode.toString(code, { type: 'svg', errorCorrectionLevel: 'H' });
  return `<div class="sticker"><div role="img" aria-label="QRコード">${qrImage}</div>${label}<p class="code">${formatSerial(code)}</p></div>`;
}

/** Yields a printable HTML document one page at a time, so that memory use stays flat. */
export async function* renderStickerSheet(codes: string[], product: Product, points: number) {
  const productName = escapeHtml(product.nameJa ?? product.name);
  const label = `<div class="label"><p class="brand"><b>Dakko</b><span class="points">${points} pt</span></p><p class="product">${productName}</p><p class="hint">アプリで読み取ってポイント登録</p></div>`;

  yield `<!doctype html>\n<html lang="ja"><head><meta charset="utf-8"><title>${productName}</title><style>${STYLES}</style></head><body>\n`;
  for (const pageCodes of splitIntoBatches(codes, STICKERS_PER_PAGE)) {
    const stickers = await Promise.all(pageCodes.map((code) => renderSticker(code, label)));
    yield `<section class="page">${stickers.join('\n')}</section>\n`;
  }
  yield '</body></html>\n';
}
