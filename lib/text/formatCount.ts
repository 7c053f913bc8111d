const NUMBER_FORMAT = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 1 });

/** Formats `value` with thousands separators and at most one decimal. */
export function formatNumber(value: number): string {
  // Most counts need no separator, and each Intl call on Hermes goes through the platform's formatter.
  if (Number.isInteger(value) && Math.abs(value) < 1000) return String(value);
  return NUMBER_FORMAT.format(value);
}

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Formats `count` with its noun: "1 day", "1,200 trips". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;
}

export function formatCountryCount(count: number): string {
  return formatCount(count, 'country', 'countries');
}
