import { foldText } from '../input/foldText';

const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200d\u2060\ufeff]/g;

const ENGLISH_TERMS = [
  '(mother)?fuck\\w*',
  'bitch(es)?',
  'cunts?',
  'assholes?',
  'sluts?',
  'whores?',
  'faggots?',
  'nigg(er|a)s?',
  'retard(s|ed)?',
  'porn\\w*',
  'kill\\s+yourself',
  'kys',
];

/**
 * Japanese has no word boundaries, so a term that is also part of ordinary words carries its
 * context: しね ends 寝ないしね, and ぶす is in いぶす. Terms are in hiragana, as `foldText` returns.
 */
const JAPANESE_TERMS = [
  '(?<![必彼])[死氏]ね(?![なるずたまばそ])',
  '(^|[\\s、。!?]|お前|おまえ|てめえ)(しね|ぶす)(よ|ば)?($|[\\s、。!?w])',
  'ぶっ(殺|ころ)',
  '(殺|ころ)(すぞ|してやる)',
  'くたばれ',
  '消え(ろ|失せろ)',
  '(^|[^ぁ-ん]|[はがのも])(?<![聞行書履])(きちがい|基地外)',
  '気違い',
  '(くそ|糞)(ばばあ|じじい|野郎|女)',
  '(ばか|馬鹿)(女|野郎)',
  'やりまん(?!ま)',
  'せふれ',
  '援助交際',
];

const BLOCKED_PATTERN = new RegExp(
  [`\\b(${ENGLISH_TERMS.join('|')})\\b`, ...JAPANESE_TERMS].join('|'),
);

/** Matches insults, threats and solicitation. Words for the body and its functions pass. */
export function containsBlockedWord(text: string): boolean {
  return BLOCKED_PATTERN.test(foldText(text).replace(INVISIBLE_PATTERN, ''));
}
