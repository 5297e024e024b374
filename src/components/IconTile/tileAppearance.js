const HASHED_TONES = ['primary', 'avatar1', 'avatar2', 'avatar3'];
const HASH_MODULUS = 65521;

/** Maps `key` to a tone; the result is the same on every device. */
export function getToneForKey(key) {
  const hash = [...String(key)].reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
  return HASHED_TONES[hash % HASHED_TONES.length];
}

/** Returns the first letter or digit of the first two words that have one. */
export function getInitials(name = '') {
  return name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
