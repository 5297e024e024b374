import truncate from 'lodash/truncate';

/** Shortens `text` for use inside a sentence, where a line limit would cut the rest. */
export function truncateText(text, maxLength = 40) {
  return truncate(text, {length: maxLength, omission: '…'});
}
