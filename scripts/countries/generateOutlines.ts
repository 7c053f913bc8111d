import { COUNTRIES } from '@/lib/countries/countries';

import { serializeMap, writeDataFile } from '../dataFile';
import { buildOutlinePath } from './outlinePath';

// This script imports the files that generate.ts writes, so it runs in a later process.
const pathsByCode = new Map(COUNTRIES.map(({ code }) => [code, buildOutlinePath(code)]));
writeDataFile('outlines.json', serializeMap(pathsByCode));
