import type { SampleArticle } from './types';

export const NEWBORN_TIPS: SampleArticle[] = [
  {
    id: 'safe-sleep',
    image: 'content/crib',
    minAgeMonths: 0,
    maxAgeMonths: 11,
    en: {
      title: 'A safe place to sleep',
      summary: 'On the back, on a firm, clear mattress',
      paragraphs: [
        'Until the first birthday, put your baby down on their back for every sleep. Use a firm, flat mattress of their own, in the same room as you.',
        'Keep pillows, loose covers and soft toys out of the bed, and use clothing for warmth. A smoke-free home also lowers the risk of SIDS.',
      ],
    },
    ja: {
      title: '安全なねんねの環境',
      summary: 'あおむけで、かための寝具に',
      paragraphs: [
        '1歳になるまでは、おひるねも夜もあおむけに寝かせましょう。大人と同じ部屋で、かたくて平らな赤ちゃん専用の寝具を使います。',
        '枕や掛け布団、ぬいぐるみは置かず、寒さは着るもので調節を。家族の禁煙も、SIDS（乳幼児突然死症候群）のリスクを下げます。',
      ],
    },
  },
  {
    id: 'feeding-cues',
    image: 'content/bottle',
    minAgeMonths: 0,
    maxAgeMonths: 2,
    en: {
      title: 'Is my baby getting enough?',
      summary: 'Diapers and weight tell you',
      paragraphs: [
        'Newborns feed about 8 to 12 times a day. Rooting and sucking on hands are early signs of hunger. Make formula with boiled water of at least 70°C, then cool it to body temperature.',
        'Six or more wet diapers a day and steady weight gain are good signs. If you are unsure, ask a midwife or your pediatrician.',
      ],
    },
    ja: {
      title: '母乳やミルク、足りている？',
      summary: 'おしっこと体重が目安です',
      paragraphs: [
        '新生児の授乳は1日8〜12回ほど。口をぱくぱくしたり手を吸ったりするのは空腹のサインです。粉ミルクは一度沸かした70℃以上のお湯で溶かし、人肌に冷まします。',
        'おしっこが1日6回以上出て、体重が増えていればひと安心。心配なときは助産師や小児科に相談しましょう。',
      ],
    },
  },
  {
    id: 'crying',
    image: 'content/heart',
    minAgeMonths: 0,
    maxAgeMonths: 4,
    en: {
      title: 'When the crying won’t stop',
      summary: 'It peaks early, and it does pass',
      paragraphs: [
        'Crying often peaks at one to two months, and it is nobody’s fault. After checking hunger, diaper and temperature, try holding, gentle rocking or a soft shushing sound.',
        'If you feel overwhelmed, lay your baby somewhere safe and step away for a few minutes. Never shake a baby. See a doctor if the cry seems unusual.',
      ],
    },
    ja: {
      title: '泣きやまないときは',
      summary: 'ピークを過ぎれば落ち着いてきます',
      paragraphs: [
        '泣きのピークは生後1〜2か月ごろ。だれのせいでもありません。授乳やおむつ、暑さ寒さを確かめたら、だっこや「シー」という音を試してみましょう。',
        'つらいときは安全な場所に寝かせて、数分離れても大丈夫。決して揺さぶらないでください。いつもと違う泣き方なら受診を。',
      ],
    },
  },
  {
    id: 'first-vaccines',
    image: 'content/first-aid',
    minAgeMonths: 0,
    maxAgeMonths: 3,
    en: {
      title: 'Vaccines begin at two months',
      summary: 'Book after the one-month checkup',
      paragraphs: [
        'The first routine vaccines are the five-in-one, pneumococcal, hepatitis B and rotavirus. They can be given at the same visit.',
        'The first rotavirus dose should be given by 14 weeks and 6 days, so book early. Bring your handbook and the forms from your municipality.',
      ],
    },
    ja: {
      title: '予防接種は生後2か月から',
      summary: '1か月健診が終わったら予約を',
      paragraphs: [
        'はじめての定期接種は、五種混合、小児用肺炎球菌、B型肝炎、ロタウイルス。同じ日にまとめて受けられます。',
        'ロタウイルスの1回目は生後14週6日までがすすめられているので、予約は早めに。母子健康手帳と予診票を持っていきましょう。',
      ],
    },
  },
  {
    id: 'parent-rest',
    image: 'content/teacup',
    minAgeMonths: 0,
    maxAgeMonths: 5,
    en: {
      title: 'You need looking after, too',
      summary: 'Rest is part of the job',
      paragraphs: [
        'Broken sleep is hard on anyone. Let the housework wait, take turns where you can, and ask your municipality about postpartum care stays and home visits.',
        'If low mood or anxiety lasts two weeks, talk to a doctor or public health nurse, and do so at once if you think of harming yourself or your baby. It can affect either parent, and it is treatable.',
      ],
    },
    ja: {
      title: 'ママもパパも休みましょう',
      summary: '休むことも育児のうちです',
      paragraphs: [
        '細切れの睡眠は、だれにとってもつらいもの。家事はあと回しにして、交代で休みましょう。自治体の産後ケアや訪問相談も利用できます。',
        '落ち込みや不安が2週間続くときは、医師や保健師に相談を。自分や赤ちゃんを傷つけそうなときは、すぐに連絡してください。産後うつは治療できます。',
      ],
    },
  },
  {
    id: 'diaper-rash',
    image: 'content/diaper',
    minAgeMonths: 0,
    maxAgeMonths: 8,
    en: {
      title: 'Keeping diaper rash away',
      summary: 'Clean gently, then let it dry',
      paragraphs: [
        'Change diapers often, and pat instead of rubbing. After a messy one, rinse with lukewarm water and let the skin dry. A thin layer of petroleum jelly protects it.',
        'See a doctor if the skin is raw or the redness lasts more than a few days. A yeast rash needs different treatment.',
      ],
    },
    ja: {
      title: 'おむつかぶれを防ぐには',
      summary: 'やさしく洗って、しっかり乾かす',
      paragraphs: [
        'おむつはこまめに替え、こすらず押さえるようにふきます。うんちのあとはぬるま湯で流し、乾かしてからワセリンを薄くぬると肌を守れます。',
        'ただれているときや赤みが数日続くときは受診しましょう。カンジダが原因の場合は、薬が異なります。',
      ],
    },
  },
  {
    id: 'tummy-time',
    image: 'prizes/wooden-rattle',
    minAgeMonths: 1,
    maxAgeMonths: 5,
    en: {
      title: 'A little tummy time',
      summary: 'Only while awake and watched',
      paragraphs: [
        'Short spells on the tummy strengthen the neck and shoulders. Start with a minute or two on a firm surface, and get down where your baby can see your face.',
        'Stay right there the whole time, and avoid it just after a feed. If your baby gets sleepy, turn them onto their back.',
      ],
    },
    ja: {
      title: 'うつぶせ遊びをしてみよう',
      summary: '起きているときに、見守りながら',
      paragraphs: [
        'うつぶせ遊びは、首や肩の力を育てます。かための床で1〜2分から。顔が見える高さで声をかけてあげましょう。',
        '遊んでいる間は目を離さず、授乳の直後は避けます。眠そうになったら、必ずあおむけに戻してください。',
      ],
    },
  },
  {
    id: 'four-month-checkup',
    image: 'content/first-aid',
    minAgeMonths: 3,
    maxAgeMonths: 4,
    en: {
      title: 'The 3–4 month checkup',
      summary: 'Bring your questions along',
      paragraphs: [
        'The doctor checks growth, head control, hips and how your baby responds to faces and sounds. Babies develop at their own pace, so a recheck is common.',
        'Note your questions and your usual feeding and sleep times beforehand. Bring your handbook, diapers and a change of clothes.',
      ],
    },
    ja: {
      title: '3〜4か月健診に行こう',
      summary: '気になることはメモして',
      paragraphs: [
        '体重の増え方、首すわり、股関節、あやしたときの反応などをみてもらいます。発達には個人差があり、後日もう一度確認することもよくあります。',
        '授乳や睡眠の様子と、聞きたいことをメモしておくとスムーズです。母子健康手帳、おむつ、着替えを忘れずに。',
      ],
    },
  },
  {
    id: 'bedtime-routine',
    image: 'content/moon',
    minAgeMonths: 3,
    maxAgeMonths: 8,
    en: {
      title: 'Building a bedtime routine',
      summary: 'The same few steps each night',
      paragraphs: [
        'From about three months, babies begin to tell day from night. Open the curtains at the same time each morning and dim the lights in the evening.',
        'Bath, feed, song, bed: a short routine in the same order signals sleep. Waking at night is still normal at this age.',
      ],
    },
    ja: {
      title: 'ねんねのリズムをつくろう',
      summary: '毎晩、同じ流れで',
      paragraphs: [
        '3か月ごろから、少しずつ昼と夜の区別がついてきます。朝は同じ時間にカーテンを開け、夜は照明を落としましょう。',
        'おふろ、授乳、子守歌、おふとん。毎晩の同じ流れが、眠る合図になります。夜中に起きるのは、まだ自然なことです。',
      ],
    },
  },
  {
    id: 'fever',
    image: 'content/first-aid',
    minAgeMonths: 0,
    en: {
      title: 'A fever at night? Call #8000',
      summary: 'Advice when the clinic is closed',
      paragraphs: [
        'At night and on holidays, dial #8000 to talk to a nurse or pediatrician. Hours vary by prefecture. A baby under three months with a fever of 38°C or more needs a doctor right away.',
        'Call 119 if your child struggles to breathe, has blue lips, is hard to wake, or has a seizure that lasts five minutes.',
      ],
    },
    ja: {
      title: '夜の発熱、迷ったら#8000',
      summary: '休日や夜間の電話相談',
      paragraphs: [
        '#8000にかけると、看護師や小児科医に相談できます。受付時間は都道府県ごとに異なります。生後3か月未満で38℃以上の熱があるときは、すぐに受診してください。',
        '呼吸が苦しそう、くちびるが紫色、呼びかけへの反応が鈍い、けいれんが5分以上続くときは、119番に連絡を。',
      ],
    },
  },
];
