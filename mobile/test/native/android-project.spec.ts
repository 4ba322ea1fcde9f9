import { existsSync } from 'node:fs';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import app from '../../app.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import {
  APPLICATION_ID,
  extractMatches,
  listProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from './project-files';

const MAIN = 'android/app/src/main';
const SOURCES = `${MAIN}/java/com/daybydaytrip/app`;

const mainFiles = listProjectFiles(MAIN);
const xmlFiles = mainFiles.filter((path) => path.endsWith('.xml'));
const allXml = xmlFiles.map((path) => readProjectFile(MAIN, path)).join('\n');
const buildScript = readProjectFile('android/app/build.gradle');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const { manifest } = parser.parse(readProjectFile(MAIN, 'AndroidManifest.xml'));

function findIntentFilter(action) {
  const filters = manifest.application.activity['intent-filter'];
  return filters.find((filter) => filter.action.name === `android.intent.action.${action}`);
}

it.each(xmlFiles)('%s is well-formed', (path) => {
  expect(XMLValidator.validate(readProjectFile(MAIN, path))).toBe(true);
});

it.each([...extractMatches(allXml, /[">]@(\w+\/\w+)/g), 'drawable/ic_notification'])(
  'defines the resource %s',
  (reference) => {
    const [type, name] = reference.split('/');
    const isFile = mainFiles.some(
      (path) => path.startsWith(`res/${type}`) && path.includes(`/${name}.`),
    );

    expect(isFile || allXml.includes(`<${type} name="${name}"`)).toBe(true);
  },
);

it.each([
  ...extractMatches(readProjectFile('android/settings.gradle'), /includeBuild\("(.+?)"/g),
  ...extractMatches(buildScript, /rootProject\.file\("(.+?)"/g),
  ...extractMatches(buildScript, /srcDir\("(.+?)"/g).map((path) => `app/${path}`),
  ...extractMatches(buildScript, /\$nodeModules\/([^"%]+)/g).map(
    (path) => `../../node_modules/${path}`,
  ),
])('Gradle finds %s', (path) => {
  expect(existsSync(resolveProjectPath('android', path))).toBe(true);
});

it("has the app's id and name", () => {
  expect(buildScript).toContain(`applicationId = "${APPLICATION_ID}"`);
  expect(allXml).toContain(`<string name="app_name">${app.displayName}</string>`);
});

it('starts the component that index.js registers', () => {
  expect(readProjectFile(SOURCES, 'MainActivity.kt')).toContain(`String = "${app.name}"`);
});

it('lets web pages open invite links, but not the internal share links', () => {
  expect(findIntentFilter('VIEW').data).toEqual({ scheme: 'daybyday' });
});

it.each([
  'text/plain',
  'application/pdf',
  'image/png',
  'message/rfc822',
  'application/gpx+xml',
  'application/vnd.google-earth.kmz',
])('accepts shared %s', (mimeType) => {
  expect(findIntentFilter('SEND').data).toContainEqual({ mimeType });
});

it('leaves cleartext traffic to the build type', () => {
  expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

it.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])("%s has the theme's colours", (directory, { accent, background }) => {
  const colorsXml = readProjectFile(MAIN, 'res', directory, 'colors.xml');

  expect(colorsXml).toContain(`"accent">${accent}<`);
  expect(colorsXml).toContain(`"background">${background}<`);
});

it.each(['cloud-backup', 'device-transfer'])("excludes the app's data from a %s", (mode) => {
  const rulesPath = `${manifest.application.dataExtractionRules.replace('@', 'res/')}.xml`;
  const rules = parser.parse(readProjectFile(MAIN, rulesPath))['data-extraction-rules'];
  const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

  expect(rules[mode]).toEqual({ exclude: domains.map((domain) => ({ domain, path: '.' })) });
});

it("turns JitPack off with the property that React Native's Gradle plugin reads", () => {
  const pluginSource = readProjectFile(
    '../node_modules/@react-native/gradle-plugin/react-native-gradle-plugin',
    'src/main/kotlin/com/facebook/react/utils/PropertyUtils.kt',
  );
  const [name] = extractMatches(pluginSource, /SCOPED_INCLUDE_JITPACK_REPOSITORY = "(.+)"/g);

  expect(readProjectFile('android/gradle.properties').split('\n')).toContain(`${name}=false`);
});
