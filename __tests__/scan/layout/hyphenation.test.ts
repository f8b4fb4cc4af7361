import { composeText } from '../../../test/pageLayouts';

test.each([
  ['sedi-', 'ment', 'sediment'],
  ['sedi\u00ad', 'ment', 'sediment'],
  ['Etats-', 'Unis', 'Etats-Unis'],
  ['COVID-', '19', 'COVID-19'],
  ['20-', 'fold', '20-fold'],
  ['x-', 'axis', 'x-axis'],
  ['up-to-', 'date', 'up-to-date'],
])('joins "%s" and "%s" as "%s"', (prefix, suffix, expectedWord) => {
  expect(composeText(`The next word is ${prefix}`, suffix)).toBe(
    `The next word is ${expectedWord}`,
  );
});

test('keeps the hyphen of a compound that the page also prints unbroken', () => {
  const text = composeText(
    'One well-known river joins another well-',
    'known river.',
  );

  expect(text).toBe('One well-known river joins another well-known river.');
});
