import { getCountry } from '@/lib/countries/countries';
import type { DateRange } from '@/lib/dates/calendarDate';
import { resolveLocation } from '@/lib/destinations/resolveLocation';

import { removeInvalidFields, type CountryChoice, type ImportCandidate } from './importCandidate';
import { convertResolution } from './locationFields';
import type { CandidateClassifier, PreviewItem } from './previewItem';

/** What the user changed about one item of the preview. */
export interface ItemEdit {
  countryCode?: string;
  range?: DateRange;
  isSelected?: boolean;
}

/** By item index. */
export type ItemEdits = ReadonlyMap<number, ItemEdit>;

export function addItemEdit(
  edits: ItemEdits,
  indexes: readonly number[],
  edit: ItemEdit,
): ItemEdits {
  const nextEdits = new Map(edits);
  for (const index of indexes) nextEdits.set(index, { ...edits.get(index), ...edit });
  return nextEdits;
}

export function listCountryChoices({ issues }: ImportCandidate): CountryChoice[] {
  return issues.flatMap(({ choices }) => choices ?? []);
}

function getCountryFields(candidate: ImportCandidate, countryCode: string): Partial<CountryChoice> {
  const { fields } = candidate;
  const isPinValid =
    typeof fields.lat === 'number' && (fields.countryCode ?? countryCode) === countryCode;
  if (isPinValid) return { countryCode };

  const query = { country: getCountry(countryCode).name, location: fields.location };
  const choices = [
    ...listCountryChoices(candidate),
    convertResolution(resolveLocation(query)).fields,
  ];
  const choice = choices.find((option) => option.countryCode === countryCode);
  return { countryCode, lat: null, lng: null, ...choice };
}

function editCandidate(
  candidate: ImportCandidate,
  { countryCode, range }: ItemEdit,
): ImportCandidate {
  const isResolved = {
    country: countryCode !== undefined,
    dates: range !== undefined,
    confirmation: true,
    other: false,
  };
  return removeInvalidFields({
    ...candidate,
    fields: {
      ...candidate.fields,
      ...(countryCode && getCountryFields(candidate, countryCode)),
      ...range,
    },
    issues: candidate.issues.filter(({ subject }) => !isResolved[subject]),
  });
}

export function applyItemEdits(
  items: readonly PreviewItem[],
  edits: ItemEdits,
  classifyCandidate: CandidateClassifier,
): PreviewItem[] {
  return items.map((initialItem) => {
    const edit = edits.get(initialItem.index);
    if (!edit) return initialItem;
    const item =
      edit.countryCode || edit.range
        ? classifyCandidate(editCandidate(initialItem.candidate, edit), initialItem.index)
        : initialItem;
    return {
      ...item,
      isSelected: item.action.type !== 'none' && (edit.isSelected ?? item.isSelected),
    };
  });
}
