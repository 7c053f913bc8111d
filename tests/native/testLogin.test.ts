import { EMULATOR_CONFIG } from '@/dev/emulatorConfig';
import { TEST_LOGIN } from '@/dev/testLogin';

import { PLATFORMS, readBundleFile } from './buildOutput';

it.each(PLATFORMS)(
  'the %s production bundle holds no test login or emulator project',
  (platform) => {
    const bytecode = readBundleFile(platform, '.hbc');
    const devStrings = [...Object.values(TEST_LOGIN), EMULATOR_CONFIG.options.projectId];

    expect(bytecode.includes('Send reset link')).toBe(true);
    expect(devStrings.filter((text) => bytecode.includes(text))).toEqual([]);
  },
);
