import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { memoize, once } from 'es-toolkit';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BUILD_SCRIPT = path.join(
  PROJECT_DIRECTORY,
  'node_modules/expo-widgets/scripts/build-bundle.mjs',
);

/** Builds the script that the widget extension loads, in a directory private to this test file. */
const buildRuntimeScript = once(() => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'widget-runtime-'));
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  try {
    execFileSync(
      process.execPath,
      [BUILD_SCRIPT, PROJECT_DIRECTORY, '--bundle-output', bundlePath],
      {
        env: { ...process.env, NODE_ENV: 'production' },
        stdio: 'pipe',
      },
    );
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
});

/** Evaluates the compiled `layout` in the expo-widgets runtime and returns its render function. */
export const loadWidgetLayout = memoize((layout) => {
  const context = createContext({});
  runInContext(buildRuntimeScript(), context);
  runInContext(`__expoWidgetLayout = (${layout});`, context);
  return context.__expoWidgetRender;
});
