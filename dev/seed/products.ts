import type { Firestore } from 'firebase-admin/firestore';

import type { Product } from '../../src/domain/points/schemas';

const TAPE = {
  category: 'diaper',
  line: 'tape',
  name: 'Dakko Soft Tape',
  nameJa: 'だっこ ふんわりテープ',
} as const;
const PANTS = {
  category: 'diaper',
  line: 'pants',
  name: 'Dakko Active Pants',
  nameJa: 'だっこ すくすくパンツ',
} as const;
const GOODS = {
  category: 'goods',
  line: 'care',
  size: '',
  minWeightKg: 0,
  maxWeightKg: 0,
  minAgeMonths: 0,
} as const;

// prettier-ignore
export const PRODUCTS: Product[] = [
  { ...TAPE, id: 'tape-nb', size: 'NB', pieceCount: 76, minWeightKg: 0, maxWeightKg: 5, minAgeMonths: 0 },
  { ...TAPE, id: 'tape-s', size: 'S', pieceCount: 70, minWeightKg: 4, maxWeightKg: 8, minAgeMonths: 1 },
  { ...TAPE, id: 'tape-m', size: 'M', pieceCount: 58, minWeightKg: 6, maxWeightKg: 11, minAgeMonths: 4 },
  { ...TAPE, id: 'tape-l', size: 'L', pieceCount: 48, minWeightKg: 9, maxWeightKg: 14, minAgeMonths: 10 },
  { ...PANTS, id: 'pants-m', size: 'M', pieceCount: 62, minWeightKg: 6, maxWeightKg: 12, minAgeMonths: 7 },
  { ...PANTS, id: 'pants-l', size: 'L', pieceCount: 44, minWeightKg: 9, maxWeightKg: 14, minAgeMonths: 12 },
  { ...PANTS, id: 'pants-xl', size: 'XL', pieceCount: 38, minWeightKg: 12, maxWeightKg: 22, minAgeMonths: 24 },
  { ...GOODS, id: 'wipes', name: 'Dakko Pure Water Wipes', nameJa: 'だっこ 純水おしりふき', pieceCount: 240 },
  { ...GOODS, id: 'nursing-pads', name: 'Dakko Nursing Pads', nameJa: 'だっこ 母乳パッド', pieceCount: 108 },
  { ...GOODS, id: 'baby-lotion', name: 'Dakko Baby Lotion', nameJa: 'だっこ ベビーローション', pieceCount: 1 },
];

export async function seedProducts(firestore: Firestore): Promise<void> {
  await Promise.all(
    PRODUCTS.map(({ id, ...product }) => firestore.doc(`products/${id}`).set(product)),
  );
}
