import { cleanPhraseText, type PhraseDraft, pickDistractors, validatePhraseText } from './phrases';

test.each<[string, Partial<PhraseDraft>, object[]]>([
  ['300 emoji', { target: '😘'.repeat(300) }, []],
  ['301 letters', { target: 'a'.repeat(301) }, [{ field: 'target', code: 'tooLong' }]],
  ['a blank meaning', { meaning: ' \n' }, [{ field: 'meaning', code: 'required' }]],
  ['a tip of 1,001 letters', { tip: 'a'.repeat(1001) }, [{ field: 'tip', code: 'tooLong' }]],
  ['a tag of 41 letters', { tags: ['a'.repeat(41)] }, [{ field: 'tags', code: 'tooLong' }]],
  ['21 tags', { tags: [...'abcdefghijklmnopqrstu'] }, [{ field: 'tags', code: 'tooMany' }]],
])('a phrase with %s is validated by code points', (_description, fields, expected) => {
  const text = cleanPhraseText({ target: 'oui', meaning: 'yes', ...fields });
  expect(validatePhraseText(text)).toEqual(expected);
});

test('characters that the server cannot store are removed', () => {
  expect(cleanPhraseText({ target: 'o\0u\ud83di😘', meaning: 'yes' }).target).toBe('oui😘');
});

test('distractors never repeat a meaning', () => {
  const candidates = [
    { target: 'salut', meaning: 'Hello!' },
    { target: 'merci', meaning: 'thanks' },
    { target: 'merci bien', meaning: 'thanks' },
    { target: 'oui', meaning: 'yes' },
    { target: 'non', meaning: 'no' },
  ];
  const distractors = pickDistractors({ target: 'bonjour', meaning: 'hello' }, candidates, 2);
  expect(distractors.map((phrase) => phrase.target)).toEqual(['merci', 'oui']);
});
