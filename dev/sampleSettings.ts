import type { SettingsContent } from '@/lib/settings/settings';
import { SCHENGEN_LIMIT } from '@/lib/stayLimits/presets';

/** Loaded with the sample trips. No sample trip goes to any of these visited countries. */
export const SAMPLE_SETTINGS: Partial<SettingsContent> = {
  visitedCountries: { AU: 2016, CA: 2012, EG: null, IE: null, IN: 2018, MX: 2019 },
  stayLimits: { schengen: SCHENGEN_LIMIT },
};
