import type { SampleArticle } from './types';

export const INFANT_TIPS: SampleArticle[] = [
  {
    id: 'first-foods',
    image: 'prizes/bowl-set',
    minAgeMonths: 4,
    maxAgeMonths: 6,
    en: {
      title: 'Ready for first foods?',
      summary: 'One spoonful at five to six months',
      paragraphs: [
        'Look for steady head control, sitting with support and an interest in your meals. Begin with one spoonful of smooth, thin rice porridge a day, then add vegetables and tofu.',
        'Breast milk or formula is still the main food, so offer as much as your baby wants. A refused spoon is fine; try another day.',
      ],
    },
    ja: {
      title: '離乳食をはじめるサイン',
      summary: '5〜6か月ごろ、ひとさじから',
      paragraphs: [
        '首がすわり、支えると座れて、食べものに興味が出てきたらはじめどき。なめらかな10倍がゆを1日ひとさじから、慣れたら野菜や豆腐へ進みます。',
        '栄養の中心はまだ母乳やミルクなので、ほしがるだけあげましょう。いやがる日は、お休みしても大丈夫です。',
      ],
    },
  },
  {
    id: 'no-honey',
    image: 'content/honey',
    minAgeMonths: 4,
    maxAgeMonths: 11,
    en: {
      title: 'No honey before age one',
      summary: 'Not even when it is cooked',
      paragraphs: [
        'Honey can cause infant botulism, a serious illness. Ordinary cooking does not destroy the spores.',
        'Check the labels of bread, sweets and drinks, and tell grandparents and anyone else who feeds your baby. After the first birthday, honey is fine.',
      ],
    },
    ja: {
      title: 'はちみつは1歳を過ぎてから',
      summary: '加熱してもあげられません',
      paragraphs: [
        '1歳未満の赤ちゃんがはちみつを食べると、乳児ボツリヌス症にかかることがあります。原因の菌は、ふつうの加熱では死にません。',
        'パンやお菓子、飲みものの原材料も確認を。おじいちゃんやおばあちゃんにも伝えておきましょう。',
      ],
    },
  },
  {
    id: 'new-foods',
    image: 'content/vegetables',
    minAgeMonths: 5,
    maxAgeMonths: 9,
    en: {
      title: 'Trying egg and other new foods',
      summary: 'One at a time, on a weekday morning',
      paragraphs: [
        'Offer a tiny amount of one new food while clinics are open. For egg, begin with hard-boiled yolk. Delaying foods does not prevent allergies, but ask your doctor first if your baby has eczema.',
        'See a doctor for hives or vomiting. Call 119 for trouble breathing or if your baby goes limp.',
      ],
    },
    ja: {
      title: 'はじめての食材の進め方',
      summary: '平日の午前中に、1種類ずつ',
      paragraphs: [
        'はじめての食材は、受診できる時間帯にごく少量から。卵は固ゆでの卵黄からです。開始を遅らせてもアレルギーの予防にはなりませんが、湿疹があるときは先に医師へ相談しましょう。',
        'じんましんや嘔吐が出たら受診を。息が苦しそう、ぐったりしているときは119番に連絡してください。',
      ],
    },
  },
  {
    id: 'babyproofing',
    image: 'content/house',
    minAgeMonths: 5,
    maxAgeMonths: 14,
    en: {
      title: 'Get ready for a baby on the move',
      summary: 'See the room from the floor',
      paragraphs: [
        'Anything that fits through a toilet paper tube can fit in a baby’s mouth. Lock away button batteries, magnets, medicines and tobacco, and move kettles and rice cookers out of reach.',
        'Gate the stairs, and never leave your baby on a sofa or bed. If a battery or magnet may have been swallowed, get emergency care at once.',
      ],
    },
    ja: {
      title: '動きだす前に、おうちの点検',
      summary: '赤ちゃんの目線で見てみましょう',
      paragraphs: [
        'トイレットペーパーの芯を通るものは、赤ちゃんの口に入ります。ボタン電池、磁石、薬、たばこはしまい、ケトルや炊飯器は手の届かない場所へ。',
        '階段にはゲートをつけ、ソファやベッドに置いたまま離れないで。電池や磁石を飲んだかもしれないときは、すぐに受診してください。',
      ],
    },
  },
  {
    id: 'first-teeth',
    image: 'content/tooth',
    minAgeMonths: 6,
    maxAgeMonths: 12,
    en: {
      title: 'Caring for the first teeth',
      summary: 'Start with the very first one',
      paragraphs: [
        'The lower front teeth usually appear at six to nine months. Brush them gently twice a day, with a rice-grain amount of fluoride toothpaste.',
        'For now the goal is to get used to it. Lay your baby’s head on your lap, sing a song and keep it short.',
      ],
    },
    ja: {
      title: 'はじめての歯みがき',
      summary: '1本生えたらスタート',
      paragraphs: [
        '下の前歯は6〜9か月ごろに生えてきます。フッ化物入りの歯みがき剤を米粒ほどつけて、1日2回やさしくみがきましょう。',
        'まずは慣れることが目標です。ひざの上に寝かせて、歌いながら短い時間で終わらせましょう。',
      ],
    },
  },
  {
    id: 'night-waking',
    image: 'content/moon',
    minAgeMonths: 6,
    maxAgeMonths: 14,
    en: {
      title: 'Waking at night again',
      summary: 'A common phase, not a step back',
      paragraphs: [
        'Many babies wake more as they learn to crawl and stand, and begin to miss you. Keep the room dark and your voice low, and wait a moment to see whether they resettle.',
        'Regular mornings and daytime play help. Share the nights if you can, and see a doctor if your baby has a fever or seems to be in pain.',
      ],
    },
    ja: {
      title: '夜泣きがはじまったら',
      summary: '成長の途中によくあることです',
      paragraphs: [
        'はいはいや後追いがはじまるころは、夜に目を覚ましやすくなります。部屋は暗いまま、少し様子を見てから静かに声をかけましょう。',
        '早起きと日中の遊びも助けになります。できれば交代で対応を。熱があるときや痛そうなときは受診してください。',
      ],
    },
  },
  {
    id: 'bath-safety',
    image: 'prizes/bath-duck',
    minAgeMonths: 6,
    maxAgeMonths: 24,
    en: {
      title: 'Safe and happy bath times',
      summary: 'Always within arm’s reach',
      paragraphs: [
        'A child can drown silently in a few centimeters of water. Stay within reach, and take your child out of the tub before you wash your own hair.',
        'Keep the water at 38 to 40°C. Drain the tub afterwards and keep the bathroom door locked.',
      ],
    },
    ja: {
      title: 'おふろを安全に楽しむ',
      summary: 'いつも手の届くところで',
      paragraphs: [
        '子どもは数センチの深さでも、声を出さず静かにおぼれます。大人が髪を洗うときは、必ず浴槽から出しましょう。',
        'お湯は38〜40℃が目安です。入浴後はお湯を抜き、浴室のドアには鍵をかけておきましょう。',
      ],
    },
  },
  {
    id: 'finger-foods',
    image: 'content/vegetables',
    minAgeMonths: 9,
    maxAgeMonths: 14,
    en: {
      title: 'Three meals and finger foods',
      summary: 'The mess is how they learn',
      paragraphs: [
        'From about nine months, move to three meals a day. Offer vegetable sticks cooked as soft as a banana, and always stay while your baby eats sitting up.',
        'Iron runs low at this age, so include red-fleshed fish, meat, egg and tofu. Wait until age one to give cow’s milk as a drink.',
      ],
    },
    ja: {
      title: '3回食と手づかみ食べ',
      summary: 'よごすのも学びのうち',
      paragraphs: [
        '9か月ごろからは1日3回食へ。バナナくらいのかたさにゆでた野菜スティックなどを、座らせて、そばで見守りながらあげましょう。',
        '鉄が不足しやすい時期なので、赤身の魚や肉、卵、豆腐を取り入れて。牛乳を飲みものにするのは1歳を過ぎてからです。',
      ],
    },
  },
  {
    id: 'picture-books',
    image: 'prizes/picture-book',
    minAgeMonths: 6,
    maxAgeMonths: 18,
    en: {
      title: 'Sharing picture books',
      summary: 'No need to reach the last page',
      paragraphs: [
        'Babies love your voice more than the story. Choose sturdy books with bold pictures and repeating sounds, and name whatever your baby looks at.',
        'Chewing and skipping pages count as reading. Many libraries hold a story time for babies.',
      ],
    },
    ja: {
      title: '絵本をいっしょに楽しもう',
      summary: '最後まで読まなくても大丈夫',
      paragraphs: [
        '赤ちゃんは、お話よりもおうちの人の声が大好き。はっきりした絵と、くり返しの音が楽しい絵本を選んでみましょう。',
        'なめたり、ページを飛ばしたりするのも楽しみ方のひとつ。図書館の赤ちゃん向けおはなし会もおすすめです。',
      ],
    },
  },
];
