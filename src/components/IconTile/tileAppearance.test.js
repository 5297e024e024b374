import {getInitials, getToneForKey} from './tileAppearance';

test.each([
  ['Alder & Rye Bakery', 'AR'],
  ['  épicerie "Océane"', 'ÉO'],
  ['🍋 Lemon', 'L'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('consecutive ids get different tones', () => {
  expect(new Set([1, 2, 3, 4].map(getToneForKey)).size).toBe(4);
});
