import { getPhrasePrefill } from './phrasePrefill';

test('the target is the first quotation that the question does not contain', () => {
  const prefill = getPhrasePrefill('How do I say hello?', 'For "Hello", say 「こんにちは」.');

  expect(prefill.target).toBe('こんにちは');
});

test('the target is empty when the reply quotes nothing', () => {
  expect(getPhrasePrefill('How do I greet?', 'Bow slightly.').target).toBe('');
});

test('the meaning is the quotation in the question', () => {
  expect(getPhrasePrefill('How do I say “hello”?', 'Bow.').meaning).toBe('hello');
});

test('a long reply is cut to the limit of a tip, in code points', () => {
  expect(getPhrasePrefill('Hi', '😀'.repeat(1200)).tip).toBe('😀'.repeat(1000));
});
