import type { SampleArticle } from './types';

/** Each `id` is also the name of an MP4 file in dev/public/videos. */
export const VIDEOS: SampleArticle[] = [
  {
    id: 'soothing-song',
    image: 'content/music',
    publishedDaysAgo: 1,
    en: {
      title: 'There, there: a song for tears',
      summary: 'A bouncy tune to catch the ear',
      paragraphs: [
        'A bright melody with bubbly pops, to turn a fussy baby’s attention. Hold your baby close and sway along with Rakko.',
        'If the crying goes on, check for hunger, a wet diaper or a fever.',
      ],
    },
    ja: {
      title: '泣きやみのうた「よしよしラッコ」',
      summary: 'はずむメロディーで気分転換',
      paragraphs: [
        '明るいメロディーと泡のはじける音で、ぐずる赤ちゃんの気分を変えます。だっこして、ラッコといっしょにゆらゆらしてみましょう。',
        '泣きやまないときは、空腹やおむつ、熱がないかも確かめてください。',
      ],
    },
  },
  {
    id: 'lullaby',
    image: 'content/moon',
    publishedDaysAgo: 2,
    en: {
      title: 'Rakko’s lullaby',
      summary: 'A slow music box under the stars',
      paragraphs: [
        'Rakko drifts off on a quiet sea to a music-box waltz. Try it as the last step of your bedtime routine.',
        'Keep the volume low and turn the screen away from your baby.',
      ],
    },
    ja: {
      title: 'ラッコの子守歌',
      summary: '星空の下の、ゆったりオルゴール',
      paragraphs: [
        'オルゴールのワルツにのせて、ラッコが静かな海で眠ります。寝る前の習慣にどうぞ。',
        '音量は小さめにして、画面の光が赤ちゃんに当たらないようにしましょう。',
      ],
    },
  },
  {
    id: 'gentle-waves',
    image: 'content/waves',
    publishedDaysAgo: 3,
    en: {
      title: 'Gentle waves',
      summary: 'Soft white noise for settling down',
      paragraphs: [
        'A steady shushing sound is like what babies hear before birth, and many find it calming.',
        'Play it quietly, with the phone well away from your baby’s ears and outside the bed.',
      ],
    },
    ja: {
      title: 'やさしい波の音',
      summary: 'ほっと落ち着くホワイトノイズ',
      paragraphs: [
        '「ザー」という音は、おなかの中で聞いていた音に似ていて、落ち着く赤ちゃんが多いといわれます。',
        '小さな音で流し、スマートフォンは赤ちゃんの耳や寝床から離して置きましょう。',
      ],
    },
  },
];
