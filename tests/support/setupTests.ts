import { setTimeZone } from './timeZone';

beforeEach(() => setTimeZone('UTC'));
