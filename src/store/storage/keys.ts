export const PREFS_KEY = 'prefs/2';
export const FAVOURITES_KEY = 'favourites/3';
export const BACKOFF_KEY = 'backoff/2';
export const LIST_PREFIX = 'list/3/';
export const DETAIL_PREFIX = 'detail/3/';

/** Each kind of data, in its current format and the older ones. Later formats are left alone. */
export const KEYS = {
  prefs: /^prefs\/[12]$/,
  favourites: /^favourites\/[123]$/,
  backoff: /^backoff\/2$/,
  book: /^(prices\/1$|list\/[23]\/|detail\/3\/)/,
};
