import { execFileSync } from 'node:child_process';
import { dependencies } from '../../package.json';
import {
  extractMatches,
  listProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from './project-files';

const ADAPTERS = 'src/platform/native';

it('autolinks every native library on both platforms', () => {
  const cliPath = resolveProjectPath('../node_modules/react-native/cli.js');
  const options = { cwd: resolveProjectPath(), encoding: 'utf8', stdio: 'pipe' };
  const config = JSON.parse(execFileSync(process.execPath, [cliPath, 'config'], options));
  const libraries = Object.values(config.dependencies);

  expect(libraries.map(({ name }) => name)).toContain('react-native-sqlite-storage');
  expect(libraries.filter(({ platforms }) => !platforms.ios || !platforms.android)).toEqual([]);
});

it.each(listProjectFiles('../patches'))('pins the version that %s applies to', (fileName) => {
  const nameParts = fileName.replace(/\.patch$/, '').split('+');
  const version = nameParts.pop();

  expect(dependencies[nameParts.join('/')]).toBe(version);
});

it('lists every setting that an adapter reads in .env.example', () => {
  const source = listProjectFiles(ADAPTERS)
    .map((path) => readProjectFile(ADAPTERS, path))
    .join('\n');
  const documentedNames = extractMatches(readProjectFile('.env.example'), /^(\w+)=/gm);

  expect(documentedNames).toEqual(
    expect.arrayContaining(extractMatches(source, /\bConfig\.(\w+)/g)),
  );
});
