import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import plist from '@expo/plist';
import { XMLValidator } from 'fast-xml-parser';
import sharp from 'sharp';
import xcode from 'xcode';
import app from '../../app.json';
import {
  APPLICATION_ID,
  extractMatches,
  listProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from './project-files';

const SOURCES = 'ios/DayByDayTrip';
const PROJECT = 'ios/DayByDayTrip.xcodeproj/project.pbxproj';
const SCHEME = 'ios/DayByDayTrip.xcodeproj/xcshareddata/xcschemes/DayByDayTrip.xcscheme';

const readPlist = (fileName) => plist.parse(readProjectFile(SOURCES, fileName));
const info = readPlist('Info.plist');
const { objects } = xcode.project(resolveProjectPath(PROJECT)).parseSync().hash.project;

function listObjects(type) {
  return Object.values(objects[type]).filter((object) => object.isa === type);
}

function listBuiltPaths(phaseType) {
  const [phase] = listObjects(phaseType);
  return phase.files.map(
    ({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path,
  );
}

describe('Xcode project', () => {
  it('defines every object that it references', () => {
    const definedIds = Object.values(objects).flatMap(Object.keys);
    const referencedIds = extractMatches(readProjectFile(PROJECT), /\b([0-9A-F]{24})\b/g);

    expect(referencedIds.filter((id) => !definedIds.includes(id))).toEqual([]);
  });

  it.each([
    ...extractMatches(readProjectFile(PROJECT), /= ((?:DayByDayTrip|\.\.)\/[^;]+);/g),
    ...extractMatches(readProjectFile(SCHEME), /\$\{SRCROOT\}\/([^&]+\.rb)/g),
    ...extractMatches(readProjectFile('ios/Podfile'), /path: '(.+)'/g),
    ...extractMatches(readProjectFile('ios/Podfile'), /require_relative '(.+)'/g).map(
      (path) => `${path}.rb`,
    ),
  ])('finds %s', (path) => {
    expect(existsSync(resolveProjectPath('ios', path))).toBe(true);
  });

  it.each(listProjectFiles(SOURCES).filter((path) => path.endsWith('.swift')))(
    'compiles %s',
    (path) => {
      expect(listBuiltPaths('PBXSourcesBuildPhase')).toContain(`DayByDayTrip/${path}`);
    },
  );

  it.each(['../assets/fonts', 'DayByDayTrip/PrivacyInfo.xcprivacy'])('bundles %s', (path) => {
    expect(listBuiltPaths('PBXResourcesBuildPhase')).toContain(path);
  });

  it.each([SCHEME, `${SOURCES}/LaunchScreen.storyboard`])('%s is well-formed', (path) => {
    expect(XMLValidator.validate(readProjectFile(path))).toBe(true);
  });

  it.each(['', 'http://api.example.com'])('fails a release build with API_URL %p', (API_URL) => {
    const env = { CONFIGURATION: 'Release', API_URL };

    const result = spawnSync(resolveProjectPath('ios/prepare-release.sh'), {
      env,
      encoding: 'utf8',
    });

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('https://') });
  });
});

describe('app', () => {
  it("has the app's id and name", () => {
    expect(extractMatches(readProjectFile(PROJECT), /BUNDLE_IDENTIFIER = "(.+)"/g)).toEqual([
      APPLICATION_ID,
    ]);
    expect(info.CFBundleDisplayName).toBe(app.displayName);
  });

  it('starts the component that index.js registers from a scene', () => {
    expect(JSON.stringify(info.UIApplicationSceneManifest)).toContain('.SceneDelegate');
    expect(readProjectFile(SOURCES, 'SceneDelegate.swift')).toContain(
      `withModuleName: "${app.name}"`,
    );
  });

  it('registers every font', () => {
    const fontPaths = listProjectFiles('assets').filter((path) => path.endsWith('.ttf'));

    expect(info.UIAppFonts).toEqual(fontPaths.sort());
  });

  it('registers the scheme of invite links', () => {
    expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('daybyday');
  });

  it.each([
    'Calendars',
    'CalendarsFullAccess',
    'Camera',
    'LocationWhenInUse',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ])('states the purpose of %s access', (name) => {
    expect(info[`NS${name}UsageDescription`]).toMatch(/trip/);
  });

  it('is entitled to Sign in with Apple', () => {
    expect(readPlist('DayByDayTrip.entitlements')['com.apple.developer.applesignin']).toEqual([
      'Default',
    ]);
  });

  it.each(['com.google.earth.kml', 'com.google.earth.kmz', 'com.topografix.gpx'])(
    'declares and opens the type %s',
    (type) => {
      expect(info.UTImportedTypeDeclarations.map((entry) => entry.UTTypeIdentifier)).toContain(
        type,
      );
      expect(info.CFBundleDocumentTypes.flatMap((entry) => entry.LSItemContentTypes)).toContain(
        type,
      );
    },
  );

  it('declares collected data and no tracking', () => {
    const privacyManifest = readPlist('PrivacyInfo.xcprivacy');

    expect(privacyManifest.NSPrivacyCollectedDataTypes).not.toHaveLength(0);
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  it('has an opaque App Store icon', async () => {
    const icon = sharp(resolveProjectPath(SOURCES, 'Images.xcassets/AppIcon.appiconset/icon.png'));

    expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});
