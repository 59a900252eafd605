import type { Firestore } from 'firebase-admin/firestore';

import type { Prize } from '../../src/domain/rewards/schemas';
import { addCalendarMonths, getJapanDate } from '../../src/domain/time/calendar';
import { readImageDataUri } from './images';

/** Each `id` is also the name of an SVG file in dev/media/prizes. */
const PRIZES: Omit<Prize, 'imageUrl' | 'activeFrom' | 'activeTo'>[] = [
  {
    id: 'sticker-sheet',
    title: 'Rakko sticker sheet',
    titleJa: 'ラッコのシールセット',
    description:
      'Rakko and friends from the sea, for photo albums and daycare notebooks. Two sheets.',
    descriptionJa: 'アルバムや連絡帳にぴったりの、ラッコと海のなかまたちのシールです。2枚入り。',
    cost: 30,
    stock: 200,
  },
  {
    id: 'baby-socks',
    title: 'First socks',
    titleJa: 'はじめてのくつした',
    description:
      'Soft cotton socks in sage and coral, with gentle cuffs that stay on. Fits 9–12 cm.',
    descriptionJa: 'やさしいはき口で脱げにくい、セージとコーラルの綿のくつした。9〜12cm。',
    cost: 60,
    stock: 80,
  },
  {
    id: 'bib',
    title: 'Rakko bib',
    titleJa: 'ラッコのスタイ',
    description: 'Six layers of cotton gauze catch every dribble. Machine washable.',
    descriptionJa: '6重ガーゼがよだれをしっかり吸収します。洗濯機で洗えます。',
    cost: 80,
    stock: 120,
  },
  {
    id: 'bath-duck',
    title: 'Bath duck',
    titleJa: 'おふろのあひる',
    description: 'Floats upright and has no hole, so it stays clean inside. From 6 months.',
    descriptionJa: 'ぷかぷか浮かぶあひるです。穴がないので、中に水が入らず清潔。6か月から。',
    cost: 100,
    stock: 0,
  },
  {
    id: 'wooden-rattle',
    title: 'Wooden rattle',
    titleJa: '木のラトル',
    description: 'Light beech wood with a quiet sound and a ring for small hands. From 3 months.',
    descriptionJa:
      '軽いブナ材で、やさしい音色。小さな手でもにぎりやすいリング付きです。3か月から。',
    cost: 140,
    stock: 45,
  },
  {
    id: 'bowl-set',
    title: 'First-meal bowl set',
    titleJa: 'はじめての食器セット',
    description: 'A steady bowl and a shallow spoon for first tastes. Dishwasher safe.',
    descriptionJa: '倒れにくいボウルと浅めのスプーンで、離乳食デビューに。食洗機で洗えます。',
    cost: 180,
    stock: 60,
  },
  {
    id: 'straw-mug',
    title: 'Straw mug',
    titleJa: 'ストローマグ',
    description: 'Two handles, a soft straw and a lid that keeps your bag dry. Holds 200 ml.',
    descriptionJa:
      '持ちやすい両手ハンドルとやわらかいストロー。もれにくく、おでかけにも便利です。200ml。',
    cost: 220,
    stock: 2,
  },
  {
    id: 'picture-book',
    title: 'Goodnight, Rakko',
    titleJa: '絵本「おやすみラッコ」',
    description:
      'A sturdy board book about drifting off to sleep on the waves. 16 pages, in Japanese.',
    descriptionJa: '波にゆられて眠るラッコのおはなし。じょうぶな厚紙の絵本です。16ページ。',
    cost: 260,
    stock: 35,
  },
  {
    id: 'gauze-blankets',
    title: 'Gauze blanket trio',
    titleJa: 'ガーゼケット3枚組',
    description:
      'Three airy blankets for naps and stroller rides that soften with each wash. 100 × 100 cm.',
    descriptionJa: 'おひるねやベビーカーに。洗うほどやわらかくなるガーゼケットです。100×100cm。',
    cost: 300,
    stock: 3,
  },
  {
    id: 'rakko-plush',
    title: 'Rakko plush',
    titleJa: 'ラッコのぬいぐるみ',
    description:
      'Rakko and the starfish, just the size for a cuddle. Embroidered eyes, washable, 24 cm tall.',
    descriptionJa:
      'だっこにちょうどいい、ヒトデをかかえたラッコ。目は刺しゅうで、丸洗いできます。高さ24cm。',
    cost: 400,
    stock: 25,
  },
  {
    id: 'ring-stacker',
    title: 'Ring stacker',
    titleJa: '木のリングタワー',
    description: 'Four smooth wooden rings and a ball to stack, sort and roll. From 12 months.',
    descriptionJa: '4つの木のリングとボールを、重ねて、並べて、転がして遊べます。1歳から。',
    cost: 520,
    stock: 18,
  },
  {
    id: 'hooded-towel',
    title: 'Hooded bath poncho',
    titleJa: 'フード付きバスポンチョ',
    description:
      'Thick cotton terry with little ears, to wrap up warm after a bath. Up to 3 years.',
    descriptionJa: 'おふろ上がりをふんわり包む、耳付きフードの厚手パイルです。3歳ごろまで。',
    cost: 680,
    stock: 0,
  },
];

export async function seedPrizes(firestore: Firestore, now: number): Promise<void> {
  const today = getJapanDate(now);
  // `activeFrom` precedes every order in the members' histories.
  const activeFrom = addCalendarMonths(today, -12);
  const activeTo = addCalendarMonths(today, 12);

  await Promise.all(
    PRIZES.map(async ({ id, ...prize }) => {
      const imageUrl = readImageDataUri(`prizes/${id}`);
      await firestore.doc(`prizes/${id}`).set({ ...prize, imageUrl, activeFrom, activeTo });
    }),
  );
}
