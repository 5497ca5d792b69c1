import cases from '@test/domainCases.json';

import { getExactSpellingDiff, getSpellingDiff, isAnswerCorrect, isExactAnswer } from './answers';

test.each(cases.answers)(
  '$languageTag: "$answer" for "$target" is $expected',
  ({ answer, languageTag, expected, ...phrase }) => {
    expect(isAnswerCorrect(answer, phrase, languageTag)).toBe(expected);
  },
);

test.each([
  ['vi', 'Đẹp quá', 'dep qua'],
  ['tr', 'İstanbul', 'istanbul'],
  ['el', 'Σ’ αγαπώ, φίλος', 'σαγαπω φιλοσ'],
  ['da', 'kæreste og søn', 'kaereste og son'],
  ['fr', 'mon cœur', 'mon coeur'],
  ['mt', 'Inħobbok', 'inhobbok'],
  ['ha', 'ƙauna', 'kauna'],
  ['yo', 'Ẹ ṣé', 'e se'],
  ['haw', 'Aloha wau iā ʻoe', "aloha wau ia 'oe"],
  ['uz', 'oʻgʻil', 'o‘g‘il'],
  ['uk', 'сімʼя', "сім'я"],
  ['uk', 'Украї\u0301на', 'україна'],
  ['ru', 'спаси\u0301бо', 'спасибо'],
  ['ar', 'أحبـــك', 'احبك'],
  ['fa', 'کیک', 'كيك'],
  ['yi', 'װאָס', 'וואס'],
  ['ml', 'അവൻ', 'അവന്\u200d'],
  ['hi', '\u095bरूर', 'ज\u093cरूर'],
  ['th', 'น้ำ', 'น\u0e4d\u0e49า'],
  ['ja', 'ガラス', 'ｶﾞﾗｽ'],
  ['ko', '사랑해', '사랑해'.normalize('NFD')],
  ['en', 'I love you ❤️', 'i love you'],
  ['en', '😘', '😘'],
])('%s: "%s" can be typed as "%s"', (languageTag, target, answer) => {
  expect(isAnswerCorrect(answer, { target }, languageTag)).toBe(true);
});

test.each([
  ['uk', 'мої', 'моі'],
  ['be', 'воўк', 'воук'],
  ['mk', 'ќе', 'ке'],
  ['tg', 'рӯз', 'руз'],
  ['ar', 'سؤال', 'سوال'],
  ['ja', 'ビール', 'ビル'],
  ['ja', 'パン', 'バン'],
  ['ko', '밥', '바'],
  ['ta', 'பல்', 'பல'],
  ['km', 'ស្រី', 'សរី'],
  ['my', 'သူ၏', 'သူ'],
  ['bo', 'མི', 'མ'],
  ['en', '😘', '😢'],
])('%s: "%s" cannot be typed as "%s"', (languageTag, target, answer) => {
  expect(isAnswerCorrect(answer, { target }, languageTag)).toBe(false);
});

test.each([
  ['ja', 'Tōkyō', 'tookyou', true],
  ['ja', 'kyūri', 'kyuuri', true],
  ['ja', 'arigatou', 'arigatō', true],
  ['ja', 'koko', 'koukou', false],
  ['zh-Hans', 'dōng', 'doung', false],
])(
  '%s: the romanization "%s" typed as "%s" is %s',
  (languageTag, romanization, answer, expected) => {
    expect(isAnswerCorrect(answer, { target: '字', romanization }, languageTag)).toBe(expected);
  },
);

test('an answer without its accent is not exact', () => {
  expect([isExactAnswer('cafe', 'café'), isExactAnswer('cafe\u0301 ', 'café')]).toEqual([
    false,
    true,
  ]);
});

test('the diff marks only what made the answer wrong', () => {
  expect(getSpellingDiff('Etoyle', { target: 'étoile' })).toEqual([
    { text: 'éto', type: 'equal' },
    { text: 'y', type: 'extra' },
    { text: 'i', type: 'missing' },
    { text: 'le', type: 'equal' },
  ]);
});

test('the diff is against the spelling that the learner attempted', () => {
  expect(getSpellingDiff('kazok', { target: '家族', romanization: 'kazoku' })).toEqual([
    { text: 'kazok', type: 'equal' },
    { text: 'u', type: 'missing' },
  ]);
});

test('the exact spelling diff marks omitted accents but not case', () => {
  const segments = getExactSpellingDiff('a Bientot', 'à bientôt');

  expect(segments.filter(({ type }) => type === 'missing').map(({ text }) => text)).toEqual([
    'à',
    'ô',
  ]);
});
