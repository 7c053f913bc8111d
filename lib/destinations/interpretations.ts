import { once } from 'es-toolkit';

import { appendToGroup } from '@/lib/collections';
import { normalizeGeographicName } from '@/lib/countries/normalizeGeographicName';

import { findCodeByIsoCode, findCodesByName } from './countryNames';
import { findEntries, loadDestinationFile, type DestinationEntry } from './destinations';
import { isNear } from './latLng';

/** One thing that a name can mean. */
export type Interpretation =
  | { type: 'country' | 'isoCode'; countryCode: string; score: number }
  | { type: 'region'; countryCode: string; score: number; regionIndex: number }
  | DestinationEntry;

/** An interpretation is implausible if another is ten times as well known. */
const SCORE_MARGIN = 10;
/** On the scale of `DestinationRow`, so a country outranks each town that shares its name. */
const COUNTRY_SCORE = 80;
/** For ISO codes and regions. A well-known region is a destination too, with its own score. */
const LOW_SCORE = 40;
/** Georgia is as likely to be the US state, so the country has a score close to the state's. */
const COUNTRY_SCORE_OVERRIDES = new Map([['georgia', 60]]);
/** These are read as regions, which distinguishes Bangor in Wales from Bangor in Northern Ireland. */
const UK_NATIONS = ['england', 'scotland', 'wales', 'northern ireland'];
/** Two destinations within this difference of latitude and longitude can be parts of one address. */
const MAX_NEIGHBOR_DEGREES = 1;

const getRegionsByName = once((): Map<string, Interpretation[]> => {
  const regionsByName = new Map<string, Interpretation[]>();
  loadDestinationFile().regions.forEach(([countryCode, ...names], regionIndex) => {
    const region: Interpretation = { type: 'region', countryCode, score: LOW_SCORE, regionIndex };
    for (const name of names) appendToGroup(regionsByName, normalizeGeographicName(name), region);
  });
  return regionsByName;
});

function findRegions(normalizedName: string): Interpretation[] {
  return getRegionsByName().get(normalizedName) ?? [];
}

/** Returns the countries with `normalizedName` as a name, or else as an ISO code. */
export function interpretCountry(normalizedName: string): Interpretation[] {
  const score = COUNTRY_SCORE_OVERRIDES.get(normalizedName) ?? COUNTRY_SCORE;
  if (UK_NATIONS.includes(normalizedName)) {
    return findRegions(normalizedName).map((region) => ({ ...region, score }));
  }
  const countryCodes = findCodesByName(normalizedName);
  if (countryCodes.length > 0) {
    return countryCodes.map((countryCode) => ({ type: 'country', countryCode, score }));
  }
  const countryCode = findCodeByIsoCode(normalizedName);
  return countryCode ? [{ type: 'isoCode', countryCode, score: LOW_SCORE }] : [];
}

/** Returns every country, destination and region named `normalizedName`, highest score first. */
export function interpretName(normalizedName: string): Interpretation[] {
  return interpretCountry(normalizedName)
    .concat(findEntries(normalizedName), findRegions(normalizedName))
    .sort((first, second) => second.score - first.score);
}

/** Returns whether `inner` lies in `outer`, or near it if both are destinations. */
export function isWithin(inner: Interpretation, outer: Interpretation): boolean {
  if (inner.countryCode !== outer.countryCode) return false;
  switch (outer.type) {
    case 'country':
    case 'isoCode':
      return inner.type === 'region' || inner.type === 'destination';
    case 'region':
      return inner.type === 'destination' && inner.regionIndex === outer.regionIndex;
    case 'destination':
      return inner.type === 'destination' && isNear(inner, outer, MAX_NEIGHBOR_DEGREES);
  }
}

/** `interpretations` must be in descending order of score. */
export function filterPlausible<Item extends Interpretation>(interpretations: Item[]): Item[] {
  const maxScore = interpretations[0]?.score ?? 0;
  return interpretations.filter(({ score }) => score > maxScore - SCORE_MARGIN);
}

/**
 * Returns the `inner` interpretations that lie within any of `outer`. An implausible destination
 * contains none, or "Paris, Rome" would be read as two neighbouring towns in Maine.
 */
export function filterWithin(inner: Interpretation[], outer: Interpretation[]): Interpretation[] {
  const areas = filterPlausible(outer).concat(outer.filter(({ type }) => type !== 'destination'));
  return inner.filter((candidate) => areas.some((area) => isWithin(candidate, area)));
}
