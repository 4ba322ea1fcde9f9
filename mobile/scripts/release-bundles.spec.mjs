// Runs the JavaScript steps of both release builds, with the options that Gradle and Xcode pass.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/test-logins.ts';

const HERMESC_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const SHIPPED_SOURCE = /^(core\/src\/|mobile\/(src\/|index\.js$|app\.json$))(?!.*\.spec\.)/;
const PREVIEW_PACKAGE = /node_modules\/(react-native-web|react-dom|sql\.js|idb-keyval)\//;
const TEST_CREDENTIALS = [TEST_PASSWORD, ...TEST_LOGINS.map(({ email }) => email)];

function resolvePackagePath(packageName, path) {
  return join(dirname(createRequire(import.meta.url).resolve(`${packageName}/package.json`)), path);
}

function buildBundle(platform, bundlePath) {
  const cliPath = resolvePackagePath('react-native', 'cli.js');
  execFileSync(process.execPath, [
    cliPath,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

/** Returns the paths of the bundled modules, relative to the repository root. */
function listBundledPaths(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .filter((source) => source.startsWith(resolve('..')))
    .map((source) => relative('..', source).replaceAll('\\', '/'));
}

for (const platform of ['android', 'ios']) {
  describe(`${platform} release bundle`, () => {
    const outputDirectory = mkdtempSync(join(tmpdir(), 'daybyday-bundle-'));
    const bundlePath = join(outputDirectory, 'index.bundle');
    const hermescPath = HERMESC_BY_HOST[`${process.platform}-${process.arch}`];

    before(() => buildBundle(platform, bundlePath));
    after(() => rmSync(outputDirectory, { recursive: true }));

    it('contains only shipped source from this repository', () => {
      const ownPaths = listBundledPaths(bundlePath).filter(
        (path) => !path.includes('node_modules/'),
      );

      assert.ok(ownPaths.includes('mobile/src/App.tsx'));
      assert.deepEqual(
        ownPaths.filter((path) => !SHIPPED_SOURCE.test(path)),
        [],
      );
    });

    it('contains no package of the browser preview', () => {
      assert.deepEqual(
        listBundledPaths(bundlePath).filter((path) => PREVIEW_PACKAGE.test(path)),
        [],
      );
    });

    it('contains no test login', () => {
      const bundle = readFileSync(bundlePath, 'utf8');

      assert.deepEqual(
        TEST_CREDENTIALS.filter((text) => bundle.includes(text)),
        [],
      );
    });

    it('compiles with hermesc', { skip: !hermescPath && 'no hermesc for this host' }, (context) => {
      const bytecodePath = `${bundlePath}.hbc`;
      const compilerPath = resolvePackagePath('hermes-compiler', `hermesc/${hermescPath}`);

      execFileSync(compilerPath, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);

      const { size } = statSync(bytecodePath);
      assert.ok(size > 0);
      context.diagnostic(`${(size / 1e6).toFixed(2)} MB of bytecode`);
    });
  });
}
