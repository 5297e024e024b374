import {createRequiredTextSchema, createTextSchema} from './textSchemas';

function getFirstMessage(schema, text) {
  return schema.safeParse(text).error.issues[0].message;
}

test('trims text before measuring it', () => {
  expect(createTextSchema(3).parse('  abc ')).toBe('abc');
});

test('counts code points, as the server does', () => {
  expect(createTextSchema(2).parse('🍋🍋')).toBe('🍋🍋');
});

test('refuses text over the limit', () => {
  expect(getFirstMessage(createTextSchema(3), 'abcd')).toBe(
    'Use 3 characters or fewer',
  );
});

test.each([
  ['NUL', 'a\0b'],
  ['a lone surrogate', 'a\ud83c'],
])('refuses %s', (description, text) => {
  expect(getFirstMessage(createTextSchema(10), text)).toMatch(/can’t be saved/);
});

test('accepts blank optional text as empty', () => {
  expect(createTextSchema(10).parse('  ')).toBe('');
});

test('refuses blank required text with the given message', () => {
  const schema = createRequiredTextSchema(10, 'Enter a name');

  expect(getFirstMessage(schema, '  ')).toBe('Enter a name');
});
