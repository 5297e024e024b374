import {createNewPasswordSchema} from './passwordRules';

const schema = createNewPasswordSchema('maximiliana.wolfe');

test.each([
  ['14 characters', 'x'.repeat(14), 'Use 15 or more characters'],
  ['14 emoji', '🥕'.repeat(14), 'Use 15 or more characters'],
  ['129 characters', 'x'.repeat(129), 'Use 128 characters or fewer'],
  [
    'the username',
    'Maximiliana.Wolfe ',
    'Your password can’t be your username',
  ],
])('a password of %s is refused', (_, password, expectedMessage) => {
  expect(schema.safeParse(password).error.issues[0].message).toBe(
    expectedMessage,
  );
});

test.each([
  ['15 characters with outer spaces', ' otter lantern '],
  ['128 emoji', '🥕🥔'.repeat(64)],
])('a password of %s is kept as typed', (_, password) => {
  expect(schema.parse(password)).toBe(password);
});
