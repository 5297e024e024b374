/** What a CSV file without Unicode is read as, unless the request names another encoding. */
export const DEFAULT_CODE_PAGE = 'windows-1252';

export const SELECTABLE_ENCODINGS = [
  DEFAULT_CODE_PAGE,
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'macintosh',
  'utf-8',
];
