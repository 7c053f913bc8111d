/** A destination from any source, before selection. */
export interface SourceRecord {
  name: string;
  countryCode: string;
  lat: number;
  lng: number;
  /** The GeoNames code of the first-level region, such as "US.CA". */
  regionCode: string;
  score: number;
  /** The names that the app searches, besides `name`. */
  alternativeNames: string[];
  /** Every name that GeoNames lists, in all languages. Only the generator reads these. */
  sourceNames: string[];
  isSelected: boolean;
}

export function convertWeightToScore(weight: number): number {
  return Math.round(10 * Math.log10(weight));
}
