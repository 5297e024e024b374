const DECIMAL = String.raw`([+-]?\d{1,3}\.\d+)`;
const DECIMAL_PAIR = String.raw`${DECIMAL}\s*,\s*${DECIMAL}`;

/** Most specific first: a link can hold both its pin and the centre of its viewport. */
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${DECIMAL_PAIR}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `(?:/place/|/search/|geo:|[?&]ll=|[?&]to=ll\\.)${DECIMAL_PAIR}`,
  `/@${DECIMAL_PAIR}`,
  `#map=\\d+/${DECIMAL}/${DECIMAL}`,
].map(source => new RegExp(source));

// Directions in path form list several points, and their viewport is none of them.
const DIRECTIONS_PATH_PATTERN = /\/maps\/dir\/[^?]/;

// Decimals are required, or "37,77" would be both one number and a pair.
const PLAIN_PAIR_PATTERN =
  /^\(?([+-]?\d{1,3}[.,]\d+)°?[\s,;]+([+-]?\d{1,3}[.,]\d+)°?\)?$/;

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const ANGLE = String.raw`${NUMBER}°?\s*(?:${NUMBER}['′’]\s*)?(?:${NUMBER}["″”]\s*)?`;
const HEMISPHERE_PAIR_PATTERN = new RegExp(
  String.raw`^${ANGLE}([NS])[\s,]*${ANGLE}([EW])$`,
  'i',
);

function normalizeText(text) {
  return text.trim().replace(/[−–]/g, '-');
}

/** Decodes only what a pair can contain; `decodeURIComponent` throws on a stray "%". */
function decodeSeparators(link) {
  return link
    .replace(/%2C/gi, ',')
    .replace(/%3A/gi, ':')
    .replace(/%20|%2B|\+/gi, ' ');
}

function toSignedDegrees([degrees, minutes = 0, seconds = 0, hemisphere]) {
  const magnitude = Number(degrees) + minutes / 60 + seconds / 3600;
  const sign = /[SW]/i.test(hemisphere) ? -1 : 1;
  return Number((sign * magnitude).toFixed(7));
}

/** Parses decimal degrees with a point or a comma. Returns null for any other text. */
export function parseDegrees(text) {
  const decimalText = normalizeText(text).replace(',', '.');
  return /^[+-]?\d+(\.\d+)?$/.test(decimalText) ? Number(decimalText) : null;
}

/**
 * Returns the `{lat, lng}` in a pasted pair or map link, or null. The range is
 * not checked. A shortened link holds no coordinates and is never resolved.
 */
export function parseCoordinates(pastedText) {
  const text = normalizeText(pastedText);
  const hemisphereMatch = text.match(HEMISPHERE_PAIR_PATTERN);
  if (hemisphereMatch) {
    return {
      lat: toSignedDegrees(hemisphereMatch.slice(1, 5)),
      lng: toSignedDegrees(hemisphereMatch.slice(5, 9)),
    };
  }
  if (DIRECTIONS_PATH_PATTERN.test(text)) {
    return null;
  }
  const decodedText = decodeSeparators(text);
  const match =
    text.match(PLAIN_PAIR_PATTERN) ??
    LINK_PATTERNS.map(pattern => decodedText.match(pattern)).find(Boolean);
  return match
    ? {lat: parseDegrees(match[1]), lng: parseDegrees(match[2])}
    : null;
}
