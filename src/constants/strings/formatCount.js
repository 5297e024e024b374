// `toLocaleString` would construct a formatter on every call.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** 1200 becomes "1,200". */
export function formatNumber(number) {
  return NUMBER_FORMAT.format(number);
}

/** Formats a count with its noun: "1 stop", "1,200 stops". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
