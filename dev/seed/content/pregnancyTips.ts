import type { SampleArticle } from './types';

export const PREGNANCY_TIPS: SampleArticle[] = [
  {
    id: 'maternal-handbook',
    image: 'content/handbook',
    minPregnancyWeeks: 0,
    maxPregnancyWeeks: 15,
    en: {
      title: 'Pick up your health handbook',
      summary: 'It comes with vouchers for your checkups',
      paragraphs: [
        'Once a doctor confirms your pregnancy, tell your city or ward office. You will receive the Maternal and Child Health Handbook and vouchers toward your prenatal checkups.',
        'Keep the handbook with you whenever you go out. You can also ask for a maternity badge and talk with a public health nurse.',
      ],
    },
    ja: {
      title: '母子健康手帳をもらいましょう',
      summary: '妊婦健診の受診票も受け取れます',
      paragraphs: [
        '妊娠がわかったら、お住まいの市区町村に妊娠届を出しましょう。母子健康手帳と、妊婦健診の費用を補助する受診票を受け取れます。',
        '手帳は外出のときも持ち歩くと安心です。窓口ではマタニティマークをもらったり、保健師に相談したりもできます。',
      ],
    },
  },
  {
    id: 'morning-sickness',
    image: 'content/teacup',
    minPregnancyWeeks: 0,
    maxPregnancyWeeks: 16,
    en: {
      title: 'Getting through morning sickness',
      summary: 'Eat what you can, when you can',
      paragraphs: [
        'An empty stomach often makes nausea worse. Try small, frequent snacks and sips of water, and don’t worry about balanced meals for now.',
        'Call your clinic if you can’t keep fluids down, pass little urine or keep losing weight. Treatment can help.',
      ],
    },
    ja: {
      title: 'つわりの乗りきり方',
      summary: '食べられるものを、食べられるときに',
      paragraphs: [
        '空腹になると吐き気が強くなりがちです。少しずつこまめに食べて、水分をとりましょう。この時期は栄養バランスを気にしすぎなくて大丈夫です。',
        '水分もとれない、尿が少ない、体重が減り続けるときは、がまんせず産院に連絡してください。',
      ],
    },
  },
  {
    id: 'pregnancy-food',
    image: 'content/vegetables',
    minPregnancyWeeks: 0,
    maxPregnancyWeeks: 27,
    en: {
      title: 'Eating well for two',
      summary: 'Folic acid, iron and what to skip',
      paragraphs: [
        'Up to week 12, a daily supplement of 400 µg of folic acid is recommended alongside your meals. Greens, beans and lean meat provide iron.',
        'Avoid alcohol, smoking, raw meat, cured ham and unpasteurized cheese. Go easy on caffeine and on large fish such as bluefin tuna.',
      ],
    },
    ja: {
      title: '妊娠中の食事のポイント',
      summary: '葉酸と鉄分、そして控えたいもの',
      paragraphs: [
        '妊娠初期は、食事に加えてサプリメントで1日400μgの葉酸をとることがすすめられています。鉄分は青菜や豆類、赤身の肉から。',
        'お酒とたばこ、生肉、生ハム、加熱殺菌していないチーズは避けましょう。カフェインやクロマグロなどの大型魚は控えめに。',
      ],
    },
  },
  {
    id: 'pregnancy-dental',
    image: 'content/tooth',
    minPregnancyWeeks: 14,
    maxPregnancyWeeks: 27,
    en: {
      title: 'A good time to see the dentist',
      summary: 'Gums need extra care in pregnancy',
      paragraphs: [
        'Pregnancy hormones make gums swell and bleed more easily. The middle months are the most comfortable time for a checkup.',
        'Many municipalities offer a free or low-cost dental checkup. Bring your handbook and tell the dentist how many weeks along you are.',
      ],
    },
    ja: {
      title: '妊婦歯科健診を受けましょう',
      summary: '妊娠中は歯ぐきもデリケート',
      paragraphs: [
        '妊娠中はホルモンの影響で、歯ぐきが腫れたり出血したりしやすくなります。体調が落ち着く妊娠中期が受診のチャンスです。',
        '無料や低額で受けられる自治体も多くあります。母子健康手帳を持参し、妊娠週数を伝えましょう。',
      ],
    },
  },
  {
    id: 'baby-movements',
    image: 'content/heart',
    minPregnancyWeeks: 18,
    en: {
      title: 'Getting to know those kicks',
      summary: 'Every baby has a pattern',
      paragraphs: [
        'Most people first feel movement at around 18 to 22 weeks. Take a quiet moment each day to notice when your baby is active.',
        'Babies keep moving right up to birth. If movements slow down or stop, call your clinic right away, even at night.',
      ],
    },
    ja: {
      title: '胎動を感じてみましょう',
      summary: '赤ちゃんにはそれぞれのリズムがあります',
      paragraphs: [
        '胎動は18〜22週ごろから感じる人が多いようです。1日1回ゆっくり横になって、赤ちゃんの動きに耳をすませてみましょう。',
        '赤ちゃんは生まれる直前まで動きます。いつもより少ない、感じないというときは、夜間でもすぐ産院に連絡してください。',
      ],
    },
  },
  {
    id: 'newborn-essentials',
    image: 'prizes/baby-socks',
    minPregnancyWeeks: 20,
    maxPregnancyWeeks: 36,
    en: {
      title: 'What you need on day one',
      summary: 'Start small and add as you go',
      paragraphs: [
        'Five or six undershirts, a few outfits, gauze cloths and a firm baby mattress will get you started. If you go home by car, you need a child seat from the first ride.',
        'Newborn diapers are outgrown quickly, so one or two packs are enough until you know your baby’s size.',
      ],
    },
    ja: {
      title: '出産準備は少なめから',
      summary: '足りないものは、あとから買い足して',
      paragraphs: [
        '肌着5〜6枚、ウェア数枚、ガーゼ、かための敷布団があればスタートできます。車で退院するなら、チャイルドシートも必要です。',
        '新生児用のおむつはすぐにサイズアウトすることも。まずは1〜2パックで様子を見ましょう。',
      ],
    },
  },
  {
    id: 'hospital-bag',
    image: 'content/bag',
    minPregnancyWeeks: 28,
    en: {
      title: 'Pack your hospital bag',
      summary: 'Have it by the door by week 34',
      paragraphs: [
        'Pack front-opening pajamas, maternity pads, a charger and the baby’s going-home clothes. Keep your handbook, insurance card and clinic card together.',
        'Decide how you will get there by day and by night. Many taxi companies let you register in advance for the ride.',
      ],
    },
    ja: {
      title: '入院バッグを準備しましょう',
      summary: '34週ごろまでに玄関へ',
      paragraphs: [
        '前開きのパジャマ、産褥パッド、充電器、赤ちゃんの退院着をまとめておきます。母子健康手帳、マイナ保険証、診察券はひとつのポーチに。',
        '昼と夜、それぞれの移動手段も決めておきましょう。陣痛タクシーに登録しておくと安心です。',
      ],
    },
  },
  {
    id: 'signs-of-labor',
    image: 'content/heart',
    minPregnancyWeeks: 32,
    en: {
      title: 'When to call the clinic',
      summary: 'Know the signs that labor has begun',
      paragraphs: [
        'With a first baby, most clinics ask you to call when contractions come regularly, about every 10 minutes. Before 37 weeks, call about any regular tightening.',
        'Call at once if your water breaks, you are bleeding, or you have constant pain or a severe headache. Don’t take a bath after your water breaks.',
      ],
    },
    ja: {
      title: '産院に連絡するタイミング',
      summary: 'お産のサインを知っておきましょう',
      paragraphs: [
        '初産では、陣痛が規則的に10分間隔になったころが連絡の目安です。37週より前に規則的な張りがあるときも連絡しましょう。',
        '破水、出血、続く強い腹痛、ひどい頭痛があるときは、すぐに連絡を。破水したら入浴はしないでください。',
      ],
    },
  },
  {
    id: 'birth-paperwork',
    image: 'content/handbook',
    minPregnancyWeeks: 28,
    en: {
      title: 'Paperwork after the birth',
      summary: 'Decide now who will go',
      paragraphs: [
        'Register the birth within 14 days, counting the day of birth. Apply for the child allowance within 15 days of the day after, so that you don’t miss a payment.',
        'Your baby also needs health insurance and a child medical subsidy card. While you are there, ask about postpartum care services.',
      ],
    },
    ja: {
      title: '産後の手続きをチェック',
      summary: 'だれが行くか、今のうちに相談を',
      paragraphs: [
        '出生届は、生まれた日を含めて14日以内に提出します。児童手当は、生まれた日の翌日から15日以内に申請しましょう。',
        '健康保険への加入と、子ども医療費助成の申請も忘れずに。産後ケア事業についても窓口で聞いておくと安心です。',
      ],
    },
  },
];
