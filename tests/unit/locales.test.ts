import en from '@/locales/en.json';
import ja from '@/locales/ja.json';

/** Pairs each dotted key, such as `scan.modes.camera`, with its text. */
function listTexts(value: unknown, path: string[] = []): [string, string][] {
  if (typeof value !== 'object' || value === null) return [[path.join('.'), String(value)]];
  return Object.entries(value).flatMap(([key, child]) => listTexts(child, [...path, key]));
}

function mapPlaceholders(texts: [string, string][]) {
  return Object.fromEntries(
    texts.map(([key, text]) => [key, text.match(/{{.+?}}/g)?.sort() ?? []]),
  );
}

// Japanese has no singular form.
const englishTexts = listTexts(en).filter(([key]) => !key.endsWith('_one'));
const japaneseTexts = listTexts(ja);

it('has every English key in Japanese, and no other', () => {
  expect(japaneseTexts.map(([key]) => key).sort()).toEqual(englishTexts.map(([key]) => key).sort());
});

it('uses the same placeholders in both languages', () => {
  expect(mapPlaceholders(japaneseTexts)).toEqual(mapPlaceholders(englishTexts));
});
