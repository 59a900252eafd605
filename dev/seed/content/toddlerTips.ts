import type { SampleArticle } from './types';

export const TODDLER_TIPS: SampleArticle[] = [
  {
    id: 'first-birthday-vaccines',
    image: 'content/first-aid',
    minAgeMonths: 11,
    maxAgeMonths: 15,
    en: {
      title: 'Vaccines at the first birthday',
      summary: 'Measles and rubella come first',
      paragraphs: [
        'The measles-rubella and chickenpox vaccines start at age one, along with boosters of the pneumococcal and five-in-one vaccines. Book them soon after the birthday.',
        'Ask about the optional mumps vaccine, too. Some municipalities help with the cost.',
      ],
    },
    ja: {
      title: '1歳になったら予防接種',
      summary: 'まずはMRワクチンから',
      paragraphs: [
        '1歳からはMR（麻しん風しん）と水痘のワクチン、小児用肺炎球菌と五種混合の追加接種があります。誕生日を迎えたら早めに受けましょう。',
        '任意接種のおたふくかぜワクチンについても相談を。費用を助成している自治体もあります。',
      ],
    },
  },
  {
    id: 'first-shoes',
    image: 'prizes/baby-socks',
    minAgeMonths: 11,
    maxAgeMonths: 18,
    en: {
      title: 'First steps, first shoes',
      summary: 'Every child has their own pace',
      paragraphs: [
        'Most children start walking between 11 and 16 months. Buy shoes once yours can take about ten steps, with a flexible sole and 5 mm of room at the toes.',
        'Check the size every three months. If your child isn’t walking at 18 months, mention it at the checkup.',
      ],
    },
    ja: {
      title: 'はじめてのくつ選び',
      summary: '歩きはじめは、その子のペースで',
      paragraphs: [
        '歩きはじめは11か月〜1歳4か月ごろが多いようです。10歩ほど歩けたら、底が曲がりやすく、つま先に5mmほど余裕のあるくつを選びましょう。',
        'サイズは3か月ごとに確認を。1歳6か月で歩かないときは、健診で相談してみてください。',
      ],
    },
  },
  {
    id: 'choking',
    image: 'prizes/bowl-set',
    minAgeMonths: 12,
    en: {
      title: 'Foods that can choke',
      summary: 'Quarter anything round',
      paragraphs: [
        'Cut grapes and cherry tomatoes into quarters. Don’t give nuts or hard beans to children of five or under, and avoid mochi, hard candy and konjac jelly.',
        'Have your child sit to eat, and stay with them. If they can’t cough or cry, call 119 and give firm back blows.',
      ],
    },
    ja: {
      title: 'のどに詰まりやすい食べもの',
      summary: '丸いものは4等分に',
      paragraphs: [
        'ぶどうやミニトマトは4等分に切りましょう。ナッツやかたい豆は5歳以下には食べさせず、もち、あめ、こんにゃくゼリーも避けます。',
        '食事は座って、大人のそばで。せきも声も出ないときは、すぐ119番に連絡し、背中を強くたたいてください。',
      ],
    },
  },
  {
    id: 'first-words',
    image: 'prizes/picture-book',
    minAgeMonths: 12,
    maxAgeMonths: 26,
    en: {
      title: 'Helping words grow',
      summary: 'Answer every point and babble',
      paragraphs: [
        'Children understand far more than they can say. When yours points, put it into words: “A dog! A big dog.” Then pause and give them a turn.',
        'There is no need to correct mistakes; just say the word back. If you are concerned about speech or hearing, talk to a public health nurse.',
      ],
    },
    ja: {
      title: 'ことばを育てるやりとり',
      summary: '指さしに、ことばで応えましょう',
      paragraphs: [
        '子どもは、話せるよりずっと多くのことばを理解しています。指さしをしたら「ワンワンだね、大きいね」と応えて、少し待ってみましょう。',
        '言いまちがいは直さず、正しいことばで返せば十分。ことばや聞こえが気になるときは、保健師に相談できます。',
      ],
    },
  },
  {
    id: 'eighteen-month-checkup',
    image: 'content/handbook',
    minAgeMonths: 16,
    maxAgeMonths: 23,
    en: {
      title: 'The 18-month checkup',
      summary: 'Walking, words and teeth',
      paragraphs: [
        'Your municipality will invite you between 18 months and two years. The checkup covers growth, walking, pointing, words and teeth.',
        'Many children clam up in a strange room, so describe what you see at home. It is also a good chance to ask about meals and sleep.',
      ],
    },
    ja: {
      title: '1歳6か月児健診',
      summary: '歩き方、ことば、歯をチェック',
      paragraphs: [
        '1歳6か月から2歳になるまでの間に、自治体から案内が届きます。発育、歩き方、指さし、ことば、歯の状態などをみてもらいます。',
        '会場で緊張してしまう子も多いので、ふだんの様子を伝えましょう。食事や睡眠の悩みも相談できます。',
      ],
    },
  },
  {
    id: 'picky-eating',
    image: 'content/vegetables',
    minAgeMonths: 15,
    en: {
      title: 'When dinner gets a “no”',
      summary: 'Look at the week, not the meal',
      paragraphs: [
        'Appetite swings and sudden dislikes are normal for toddlers. Serve a little of a new food beside a favorite, and let your child decide how much to eat.',
        'It can take ten tries or more. Keep snacks to set times, and see a doctor if your child is losing weight.',
      ],
    },
    ja: {
      title: '好き嫌いや食べムラには',
      summary: '1週間単位で考えましょう',
      paragraphs: [
        '食べる量にムラがあるのは、この時期によくあること。好きなものの横に少しだけ添えて、食べる量は子どもにまかせてみましょう。',
        '10回以上出して、やっと食べることもあります。おやつは時間を決めて。体重が減るときは小児科に相談しましょう。',
      ],
    },
  },
  {
    id: 'tantrums',
    image: 'content/heart',
    minAgeMonths: 18,
    en: {
      title: 'Riding out the “no” phase',
      summary: 'Big feelings and few words',
      paragraphs: [
        'Tantrums come when a child wants more than they can say or do. Make sure they are safe, stay close and name the feeling: “You wanted to keep playing.”',
        'Offer two choices and give notice before a change. If you feel your own temper rising, take a breath first.',
      ],
    },
    ja: {
      title: 'イヤイヤ期とのつき合い方',
      summary: '「自分で」の気持ちが育っています',
      paragraphs: [
        'やりたいのにできない、うまく言えない。そんな気持ちがイヤイヤになります。安全を確かめて、「もっと遊びたかったね」と代弁してあげましょう。',
        '2つから選ばせたり、前もって予告したりするのも効果的。イライラしたら、まず深呼吸を。',
      ],
    },
  },
  {
    id: 'outdoor-play',
    image: 'content/sun',
    minAgeMonths: 12,
    en: {
      title: 'Out to play',
      summary: 'Shade, water and a hand to hold',
      paragraphs: [
        'Active play builds balance, appetite and sound sleep. Hold hands near roads and in parking lots, and check that slides aren’t hot.',
        'Children are close to the hot ground, so avoid midday in summer and offer water often. Never leave a child in a car, even briefly.',
      ],
    },
    ja: {
      title: '外遊びを楽しもう',
      summary: '日かげと水分補給を忘れずに',
      paragraphs: [
        '体を動かすと、食欲もねんねも整いやすくなります。道路や駐車場では必ず手をつなぎ、遊具が熱くないか確かめましょう。',
        '地面に近い子どもは、大人より暑さを受けます。夏の日中は避けて、こまめに水分を。短時間でも車内に残さないでください。',
      ],
    },
  },
  {
    id: 'toilet-training',
    image: 'content/diaper',
    minAgeMonths: 22,
    en: {
      title: 'Ready for the potty?',
      summary: 'Go by the signs, not the calendar',
      paragraphs: [
        'Your child may be ready when they stay dry for two hours, walk well and can tell you what they need. Start by sitting on the potty after waking up.',
        'Praise each try and don’t scold accidents. Taking a break is fine, and dry nights often come much later.',
      ],
    },
    ja: {
      title: 'トイレトレーニングのはじめどき',
      summary: '年齢よりも、サインを目安に',
      paragraphs: [
        'おしっこの間隔が2時間ほどあき、しっかり歩けて、気持ちを伝えられたらはじめどき。まずは起きたときに座ってみましょう。',
        '座れたらほめて、失敗してもしからずに。お休みしても大丈夫です。夜のおむつは、ゆっくり待ちましょう。',
      ],
    },
  },
  {
    id: 'pretend-play',
    image: 'prizes/ring-stacker',
    minAgeMonths: 24,
    en: {
      title: 'The joy of pretend play',
      summary: 'Let your child lead',
      paragraphs: [
        'A block becomes a rice ball and a box becomes a bus. Pretending builds language and imagination, and all you need to do is play along.',
        'Playing beside other children, and not yet with them, is normal. Sharing takes years, so practice taking turns together.',
      ],
    },
    ja: {
      title: 'ごっこ遊びを楽しもう',
      summary: '主役は子どもです',
      paragraphs: [
        '積み木がおにぎりに、空き箱がバスに。見立て遊びは、ことばと想像力を育てます。大人はお客さん役になってみましょう。',
        'お友だちの横で別々に遊ぶのも自然な姿です。貸し借りはまだ難しいので、「じゅんばんこ」をいっしょに練習しましょう。',
      ],
    },
  },
];
