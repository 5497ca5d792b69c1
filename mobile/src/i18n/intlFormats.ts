// Constructing an Intl format costs far more than using one, and a list formats a value per row.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getCached<Format>(cache: Map<string, Format>, key: string, create: () => Format): Format {
  const format = cache.get(key) ?? create();
  cache.set(key, format);
  return format;
}

export function getNumberFormat(
  locale: string,
  options: Intl.NumberFormatOptions = {},
): Intl.NumberFormat {
  const key = JSON.stringify([locale, options]);
  return getCached(numberFormats, key, () => new Intl.NumberFormat(locale, options));
}

export function getDateFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  // A format keeps the time zone that it was constructed in, and the device's can change.
  const key = JSON.stringify([locale, options, new Date().getTimezoneOffset()]);
  return getCached(dateFormats, key, () => new Intl.DateTimeFormat(locale, options));
}
