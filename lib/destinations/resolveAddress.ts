import type { AddressPart } from './addressParts';
import { filterPlausible, filterWithin, type Interpretation } from './interpretations';
import {
  createMatch,
  listChoices,
  resolveChoices,
  suggestChoices,
  UNKNOWN_LOCATION,
  type LocationResolution,
} from './locationResolution';

/**
 * The list includes the homonyms of each destination with this score, so only such
 * a destination is known to be absent from a country.
 */
export const MIN_CONTRADICTION_SCORE = 65;

/** Below this, a name on its own may well mean an unlisted homonym or a room: "Center". */
const MIN_UNQUALIFIED_SCORE = 43;

interface NarrowedAddress {
  /** The interpretations of the innermost part that agrees with the parts after it. */
  candidates: Interpretation[];
  /** Whether any two parts agree. */
  isConfirmed: boolean;
  /** The interpretations of the parts that lie in other countries. */
  conflicts: Interpretation[];
}

function narrowAddress(innerParts: AddressPart[], outerPart: AddressPart): NarrowedAddress {
  const address: NarrowedAddress = { candidates: outerPart, isConfirmed: false, conflicts: [] };
  for (const part of [...innerParts].reverse()) {
    const plausible = filterPlausible(part);
    const contained = filterWithin(part, address.candidates);
    // In a list such as "Seville, Granada", neither contains the other but they share a country.
    const consistentCandidates =
      contained.length > 0
        ? contained
        : address.candidates.filter(({ countryCode }) =>
            plausible.some((other) => other.countryCode === countryCode),
          );
    if (consistentCandidates.length > 0) {
      address.candidates = consistentCandidates;
      address.isConfirmed = true;
    } else {
      address.conflicts.unshift(...plausible);
    }
  }
  return address;
}

function resolveConflict(
  candidates: Interpretation[],
  conflicts: Interpretation[],
): LocationResolution {
  const area = candidates[0];
  const conflict = conflicts[0];
  if (!area || area.type === 'destination' || conflict?.type !== 'destination') {
    return suggestChoices(listChoices([...conflicts, ...candidates]));
  }
  const otherChoices = listChoices([...candidates, ...conflicts]).slice(1);
  return {
    status: 'contradictory',
    choices: [createMatch(area.countryCode, candidates), ...otherChoices],
    destinationName: conflict.name,
  };
}

/** Resolves `parts`, which run from the most specific to the most general, as in a postal address. */
export function resolveAddress(parts: AddressPart[]): LocationResolution {
  const outerIndex = parts.findLastIndex((part) => part.length > 0);
  const outerPart = parts[outerIndex];
  if (!outerPart) return UNKNOWN_LOCATION;

  const { candidates, isConfirmed, conflicts } = narrowAddress(
    parts.slice(0, outerIndex),
    outerPart,
  );
  const plausible = filterPlausible(candidates);
  // Two letters can also be a province or a department: "Greve, FI" and "Room 4, HR".
  const isUnconfirmedCode = !isConfirmed && plausible.some(({ type }) => type === 'isoCode');
  const definiteConflicts = conflicts.filter(
    ({ type, score }) =>
      type === 'country' ||
      (!isConfirmed && (isUnconfirmedCode || score >= MIN_CONTRADICTION_SCORE)),
  );
  if (definiteConflicts.length > 0) return resolveConflict(plausible, definiteConflicts);
  const hasLowScore =
    parts.length === 1 && plausible.every(({ score }) => score < MIN_UNQUALIFIED_SCORE);
  if (isUnconfirmedCode || hasLowScore) return suggestChoices(listChoices(plausible));

  // An unknown last part may select a little-known homonym: "Boston, Lincolnshire".
  const hasUnknownQualifier = !isConfirmed && outerIndex < parts.length - 1;
  return resolveChoices(listChoices(hasUnknownQualifier ? candidates : plausible));
}
