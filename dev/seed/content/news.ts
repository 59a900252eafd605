import type { SampleArticle } from './types';

export const NEWS: SampleArticle[] = [
  {
    id: 'videos',
    image: 'content/music',
    publishedDaysAgo: 1,
    en: {
      title: 'Rakko’s songs are here',
      summary: 'Three short videos for fussy moments',
      paragraphs: [
        'Videos now has a song for tears, a lullaby and the sound of gentle waves, all starring Rakko.',
        'Keep the volume low and the phone away from your baby’s ears and bed. You can watch without an account.',
      ],
    },
    ja: {
      title: 'ラッコのうたができました',
      summary: 'ぐずったときに、3本のショート動画',
      paragraphs: [
        '泣きやみのうた、子守歌、やさしい波の音。ラッコといっしょに楽しめる動画を公開しました。',
        '音量は小さめにして、スマートフォンは赤ちゃんの耳や寝床から離してお使いください。会員登録なしでご覧いただけます。',
      ],
    },
  },
  {
    id: 'diaper-forecast',
    image: 'content/diaper',
    publishedDaysAgo: 5,
    en: {
      title: 'Know when diapers will run out',
      summary: 'An estimate from your own log',
      paragraphs: [
        'Dakko uses the packs you register and the changes you log to estimate how long your diapers will last.',
        'Log your baby’s weight now and then, and you will also see when it may be time for the next size.',
      ],
    },
    ja: {
      title: 'おむつの買いどきがわかります',
      summary: '毎日の記録から予測',
      paragraphs: [
        '登録したパックとおむつ替えの記録から、手持ちのおむつがあと何日もつかを予測します。',
        'ときどき体重も記録すると、サイズアップの目安も確認できます。',
      ],
    },
  },
  {
    id: 'prizes',
    image: 'prizes/rakko-plush',
    publishedDaysAgo: 11,
    en: {
      title: 'Meet the Rakko prizes',
      summary: 'From stickers to a cuddly plush',
      paragraphs: [
        'Rakko is on a sticker sheet for 30 points, a gauze bib for 80 and a washable plush for 400.',
        'Choose a prize in the app and we will send it to your home. Quantities are limited.',
      ],
    },
    ja: {
      title: 'ラッコの景品をご紹介',
      summary: 'シールからぬいぐるみまで',
      paragraphs: [
        'シールセットは30ポイント、ガーゼのスタイは80ポイント、丸洗いできるぬいぐるみは400ポイントで交換できます。',
        'アプリで選んだ景品は、ご自宅へお届けします。数に限りがありますのでご了承ください。',
      ],
    },
  },
  {
    id: 'sleep-insight',
    image: 'content/moon',
    publishedDaysAgo: 18,
    en: {
      title: 'When is bedtime tonight?',
      summary: 'Your sleep log can tell you',
      paragraphs: [
        'Log your baby’s sleep for a few days, and Dakko predicts tonight’s bedtime from the past week.',
        'It is a guide, and every baby has off days. Yawns and eye rubbing are still the best signs.',
      ],
    },
    ja: {
      title: '今夜のねんねは何時ごろ？',
      summary: '睡眠の記録から予測します',
      paragraphs: [
        'ねんねを数日記録すると、最近1週間のリズムから今夜の寝る時刻を予測します。',
        '予測はあくまで目安です。あくびや目をこするしぐさなど、赤ちゃんのサインも見てあげてください。',
      ],
    },
  },
  {
    id: 'feeding-timer',
    image: 'content/bottle',
    publishedDaysAgo: 26,
    en: {
      title: 'A feeding timer for one hand',
      summary: 'It remembers which side was last',
      paragraphs: [
        'Tap left or right to start. The timer keeps counting when you close the app, and shows which side you ended on.',
        'Anyone can use it. Members can also keep each feed in their baby’s log.',
      ],
    },
    ja: {
      title: '片手で使える授乳タイマー',
      summary: '前回の左右も覚えています',
      paragraphs: [
        '左か右をタップするだけでスタート。アプリを閉じても計測は続き、前回どちらで終えたかも表示します。',
        'タイマーはどなたでも使えます。会員の方は、授乳を育児記録に残せます。',
      ],
    },
  },
  {
    id: 'emergency-kit',
    image: 'content/bag',
    publishedDaysAgo: 34,
    en: {
      title: 'Is your emergency bag baby-ready?',
      summary: 'A five-minute check',
      paragraphs: [
        'Keep at least three days of diapers, wipes, water and baby food at home, and a week’s worth if you can. Ready-to-feed formula needs no hot water.',
        'Babies outgrow supplies quickly. Whenever you change diaper size, swap the ones in the bag, too.',
      ],
    },
    ja: {
      title: '赤ちゃんの防災バッグ、見直しませんか',
      summary: '5分でできるチェック',
      paragraphs: [
        'おむつ、おしりふき、水、ベビーフードは最低3日分、できれば1週間分を備えましょう。お湯のいらない液体ミルクも便利です。',
        '赤ちゃんの成長はあっという間。おむつのサイズが変わったら、バッグの中身も入れ替えましょう。',
      ],
    },
  },
];
