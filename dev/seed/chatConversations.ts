import type { AgeBand } from '../../src/domain/children/age';

type Line = [nickname: string, text: string];

export interface Conversation {
  roomId: AgeBand;
  /** When the first line was sent. No line names an hour, since the seed can run at any. */
  startedHoursAgo: number;
  lines: Line[];
}

export const CONVERSATIONS: Conversation[] = [
  {
    roomId: '3-5',
    startedHoursAgo: 77,
    lines: [
      [
        'こはるママ',
        'はじめまして。今日で3か月になったので、0〜2か月のお部屋から引っ越してきました！',
      ],
      ['ゆず', 'いらっしゃい〜！3か月おめでとうございます🎉'],
      ['Emily', 'Welcome! English or Japanese, anything goes in here.'],
      [
        'こはるママ',
        'ありがとうございます。最近ずっとこぶしをなめているんですが、お腹が空いてるんでしょうか？',
      ],
      [
        'つむぎパパ',
        'うちもです。飲んだ直後でもなめてるので、自分の手を発見して楽しいだけみたいです笑',
      ],
      ['こはるママ', 'なるほど！毎回あわてて授乳してました😂'],
    ],
  },
  {
    roomId: '3-5',
    startedHoursAgo: 68,
    lines: [
      ['Priya', 'We have the 4-month checkup at the ward office next week. What should I bring?'],
      [
        'hana mama',
        'The boshi techo, the questionnaire they mailed you, a bath towel and a few diapers. Ours took about 90 minutes.',
      ],
      ['Emily', 'And dress her in something that opens at the front. They weigh them undressed.'],
      ['Priya', 'So helpful, thank you both!'],
    ],
  },
  {
    roomId: '3-5',
    startedHoursAgo: 53,
    lines: [
      ['あおい', '3日連続で背中もれです…。Sサイズで6.5kgなんですが、もうMでしょうか？'],
      ['ゆず', '太ももに跡がついてたら替えどきかも。うちはMにしたらぴたっと止まりました'],
      ['mikan', 'うちはまだSですが、ギャザーをしっかり立てるだけでもだいぶ違いましたよ'],
      ['あおい', '跡、ついてます！Sを2パック買ったばかりなのに〜'],
      ['つむぎパパ', 'まとめ買いした直後にサイズアウト、あるあるですね'],
      ['あおい', '残りは昼用にして、夜だけMにしてみます。ありがとうございます！'],
    ],
  },
  {
    roomId: '3-5',
    startedHoursAgo: 45,
    lines: [
      [
        'Daniel',
        'He laughed out loud for the first time. At a sneeze. I have now fake-sneezed about forty times.',
      ],
      ['kuma papa', 'Ha! For us it is the sound of a paper bag.'],
      ['Emily', 'And they stop the second you start filming.'],
      ['Daniel', 'Twelve videos of me sneezing at a very serious baby.'],
    ],
  },
  {
    roomId: '3-5',
    startedHoursAgo: 29,
    lines: [
      ['ゆず', '寝返りしました！！でも戻れなくて怒ってます'],
      ['こはるママ', 'わあ、おめでとうございます！何か月ですか？'],
      ['ゆず', '4か月と20日です。おくるみは卒業して、ベッドの中も何も置かないようにしました'],
      ['つむぎパパ', 'おむつ替えの台も油断できなくなりますね。うちは床で替えることにしました'],
      ['ゆず', 'たしかに！今日から床にします'],
    ],
  },
  {
    roomId: '3-5',
    startedHoursAgo: 22,
    lines: [
      ['Priya', 'Is it just me, or is everyone’s hair falling out in handfuls?'],
      ['Emily', 'Not just you. I clean the bath drain every day now.'],
      ['あおい', 'Me too! 健診で聞いたら、産後はよくあることだそうです'],
      ['Priya', 'That makes me feel better. I’ll mention it at the checkup anyway.'],
    ],
  },
  {
    roomId: '3-5',
    startedHoursAgo: 7,
    lines: [
      [
        'こはるママ',
        '児童館デビューしてきました。緊張したけど、久しぶりに大人と話せてうれしかった〜',
      ],
      ['mikan', 'いいですね！予約はいりましたか？'],
      ['こはるママ', 'うちの区は予約なしでした。ねんねの子だけの時間があって安心でしたよ'],
      ['mikan', '調べてみます。来週行ってみようかな'],
    ],
  },
  {
    roomId: '3-5',
    startedHoursAgo: 0.9,
    lines: [
      [
        'Emily',
        'She used to sleep six hours straight, and this week she is up every two. Anyone else?',
      ],
      ['kuma papa', 'Same here. I put the kettle in the fridge yesterday.'],
      ['あおい', 'うちもです…。置いた瞬間に背中スイッチが入ります'],
      [
        'Daniel',
        'We had that for about three weeks, then it eased. Taking turns is what saved us.',
      ],
      ['hana mama', 'Keeping the same order every evening helped a little: bath, feed, one song.'],
      ['ゆず', 'みなさん本当におつかれさまです。いまも抱っこでゆらゆら中です'],
      ['Emily', 'Thank you. It helps just to know it isn’t only us.'],
    ],
  },
  {
    roomId: 'prenatal',
    startedHoursAgo: 30,
    lines: [
      ['まめ', '28週です。入院バッグって、みなさんいつごろ準備しましたか？'],
      ['なつ', '32週で作りました。上の子のときはペットボトル用のストローキャップが大活躍でした'],
      ['sora', 'ストローキャップ、メモしました！長い充電ケーブルもいいと聞きました'],
      ['まめ', 'ありがとうございます。週末に少しずつ始めます'],
    ],
  },
  {
    roomId: 'prenatal',
    startedHoursAgo: 3,
    lines: [
      ['Sofia', 'How many newborn diapers did you buy in advance?'],
      ['なつ', 'Just one pack! My first baby needed size S after three weeks.'],
      ['Sofia', 'Good to know. I had four in my cart.'],
    ],
  },
  {
    roomId: '0-2',
    startedHoursAgo: 26,
    lines: [
      ['りん', '生後3週です。げっぷがなかなか出なくて、毎回ずっとトントンしています'],
      ['そうたママ', '助産師さんに教わって、膝に座らせて少し前かがみにしたら出やすくなりました'],
      ['りん', '新生児訪問のときに見てもらいます。ありがとうございます'],
    ],
  },
  {
    roomId: '0-2',
    startedHoursAgo: 2,
    lines: [
      ['Tom', 'First real smile today, at six weeks. All is forgiven.'],
      ['そうたママ', 'おめでとうございます！あれは疲れが吹き飛びますよね'],
      ['りん', 'いいなあ。それを楽しみにがんばります'],
    ],
  },
  {
    roomId: '6-8',
    startedHoursAgo: 27,
    lines: [
      ['もも', '離乳食、かぼちゃは完食なのに、ほうれん草はべーっと出されます'],
      ['futago mama', 'うちは双子で好みが正反対です。おかゆに混ぜたら少し食べました'],
      [
        'Grace',
        'I freeze small portions in an ice tray, so it hurts less when it ends up on the floor.',
      ],
      ['もも', '冷凍ストック、やってみます！'],
    ],
  },
  {
    roomId: '6-8',
    startedHoursAgo: 4,
    lines: [
      ['Grace', 'He has started crawling, but only backward. He is furious about it.'],
      ['futago mama', 'One of mine too! She keeps parking herself under the table.'],
    ],
  },
  {
    roomId: '9-11',
    startedHoursAgo: 9,
    lines: [
      ['いちかママ', '後追いがすごくて、トイレにもひとりで行けません'],
      ['Ken', 'I now give a running commentary through the door. It buys me thirty seconds.'],
      ['はるパパ', 'うちは歌いながら入ってます。つかまり立ちでドアの前に待機されます笑'],
      ['いちかママ', 'みんな同じで安心しました😂'],
    ],
  },
  {
    roomId: '12-17',
    startedHoursAgo: 20,
    lines: [
      ['さくら', 'もうすぐ保育園です。おむつの名前書き、毎日どうしてますか？'],
      ['けんとパパ', 'お名前スタンプ一択です。1パックが5分で終わります'],
      ['Mia', 'Get the stamp! And put a name on every single sock.'],
      ['さくら', 'さっそく注文しました！'],
    ],
  },
  {
    roomId: '24+',
    startedHoursAgo: 50,
    lines: [
      ['ひなたママ', 'バナナの皮をむいたら「じぶんで！」と20分泣かれました'],
      ['Alex', 'Ours cried because his shadow followed him into the elevator.'],
      ['ひなたママ', 'かわいい…！イヤイヤ期、一緒に乗り切りましょう'],
    ],
  },
];
