import type { SampleArticle } from './types';

export const CAMPAIGNS: SampleArticle[] = [
  {
    id: 'bonus-sticker',
    image: 'content/gift',
    publishedDaysAgo: 3,
    expiresInDays: 90,
    en: {
      title: 'Find a 40-point sticker',
      summary: 'In selected packs of Soft Tape M',
      paragraphs: [
        'Selected packs of Soft Tape M hold a bonus sticker worth 40 points instead of 10. Scan it as usual and the points are added right away.',
        'One is enough for the Rakko sticker sheet. Each sticker can be registered once.',
      ],
    },
    ja: {
      title: '40ポイントのシールを見つけよう',
      summary: 'ふんわりテープMの対象パックに',
      paragraphs: [
        'ふんわりテープMの一部のパックに、通常10ポイントのところ40ポイントがもらえるボーナスシールが入っています。いつもどおり読み取るだけで、すぐに反映されます。',
        '1枚でラッコのシールセットと交換できます。登録はシール1枚につき1回です。',
      ],
    },
  },
  {
    id: 'first-packs',
    image: 'prizes/baby-socks',
    minPregnancyWeeks: 0,
    publishedDaysAgo: 8,
    expiresInDays: 120,
    en: {
      title: 'Start collecting before the birth',
      summary: 'Newborn packs earn points, too',
      paragraphs: [
        'Stocking up for the big day? Each pack of Soft Tape NB earns 10 points and nursing pads earn 5, even before your baby arrives.',
        'Points last 24 months, and 60 of them get you a pair of first socks while stocks last.',
      ],
    },
    ja: {
      title: '生まれる前からポイントをためよう',
      summary: '新生児用のパックも対象です',
      paragraphs: [
        '出産準備で買ったふんわりテープ新生児用は10ポイント、母乳パッドは5ポイント。赤ちゃんが生まれる前から登録できます。',
        'ポイントは24か月有効です。60ポイントで「はじめてのくつした」と交換できます（なくなり次第終了）。',
      ],
    },
  },
  {
    id: 'first-meals',
    image: 'prizes/bowl-set',
    minAgeMonths: 4,
    maxAgeMonths: 11,
    publishedDaysAgo: 14,
    expiresInDays: 60,
    en: {
      title: 'Get set for first meals',
      summary: 'A bib and a bowl for your points',
      paragraphs: [
        'First tastes are messy. The Rakko bib is yours for 80 points, and the first-meal bowl set for 180.',
        'Exchange your points in the app and we will deliver to your home, while stocks last.',
      ],
    },
    ja: {
      title: '離乳食デビューを応援',
      summary: 'スタイと食器をポイントで',
      paragraphs: [
        'はじめての離乳食に。ラッコのスタイは80ポイント、はじめての食器セットは180ポイントで交換できます。',
        'アプリから申し込むと、ご自宅へお届けします。在庫がなくなり次第終了です。',
      ],
    },
  },
];
