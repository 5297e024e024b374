import {normalizeText} from './normalize-text.js';

/** Identifies a code regardless of case, as its unique index does. */
export function getCodeKey(code) {
  return code ? normalizeText(code).toLowerCase() : null;
}

/** Groups items by a key. An item whose key is null is left out. */
export class RecordIndex {
  #itemsByKey = new Map();

  add(key, item) {
    if (!key) {
      return;
    }
    const items = this.#itemsByKey.get(key);
    if (items) {
      items.push(item);
    } else {
      this.#itemsByKey.set(key, [item]);
    }
  }

  list(key) {
    return this.#itemsByKey.get(key) ?? [];
  }

  listGroups() {
    return [...this.#itemsByKey.values()];
  }
}
