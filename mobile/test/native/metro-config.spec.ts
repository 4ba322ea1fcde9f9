import { execFileSync } from 'node:child_process';
import { sep } from 'node:path';
import { resolveProjectPath } from './project-files';

// Metro's own modules do not load under the React Native preset.
const PRINT_CONFIG_SCRIPT = `
  const { projectRoot, watchFolders, resolver } = require('./metro.config');
  JSON.stringify({
    roots: [projectRoot, ...watchFolders],
    patterns: resolver.blockList.map(({ source }) => source),
  })`;
const { roots, patterns } = JSON.parse(
  execFileSync(process.execPath, ['--print', PRINT_CONFIG_SCRIPT], { cwd: resolveProjectPath() }),
);

function isWatched(repositoryPath) {
  const path = resolveProjectPath('..', repositoryPath);
  return (
    roots.some((root) => path.startsWith(root + sep)) &&
    !patterns.some((pattern) => new RegExp(pattern).test(path))
  );
}

it.each([
  'e2e/test-results',
  '.data/media',
  'backend/dist',
  'core/dist',
  'core/node_modules/.vite-temp',
  'mobile/android/app/build',
  'mobile/ios/Pods',
  'node_modules/react-native-screens/android/.cxx',
])('does not watch %s', (path) => {
  expect(isWatched(path)).toBe(false);
});

it.each([
  'core/src/index.ts',
  'mobile/src/App.tsx',
  'node_modules/axios/dist/browser/axios.cjs',
  'node_modules/@react-navigation/core/dist/index.js',
])('watches %s', (path) => {
  expect(isWatched(path)).toBe(true);
});
