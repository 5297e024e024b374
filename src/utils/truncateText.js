import truncate from 'lodash/truncate';

const MAX_LENGTH = 40;

/** Shortens a name inside a sentence, where a line limit would cut the rest. */
export function truncateText(text) {
  return truncate(text, {length: MAX_LENGTH, omission: '…'});
}
