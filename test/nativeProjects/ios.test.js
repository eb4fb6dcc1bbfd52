import {readdirSync, readFileSync} from 'fs';

import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {LANGUAGES, readPlist, readText, resolvePath} from './projectFiles';

const infoPlist = readPlist('ios/Mullion/Info.plist');
const podfile = readText('ios/Podfile');
const xcodeProject = readText('ios/Mullion.xcodeproj/project.pbxproj');

const [resourcesPhase] = xcodeProject.match(
  /isa = PBXResourcesBuildPhase;[^}]+/,
);

/** Returns the values of a build setting in the Debug and Release configurations. */
function getBuildSettings(name) {
  const matches = xcodeProject.matchAll(new RegExp(`\\t${name} = (.+);`, 'g'));
  return [...matches].map(([, value]) => value);
}

function readPermissionTexts(language) {
  const source = readText(`ios/Mullion/${language}.lproj/InfoPlist.strings`);
  const matches = source.matchAll(/^"(\w+)" = "([^"]+)";$/gm);
  return Object.fromEntries([...matches].map(([, key, text]) => [key, text]));
}

test.each([
  ['PRODUCT_BUNDLE_IDENTIFIER', 'app.mullion'],
  ['MARKETING_VERSION', version],
  ['CODE_SIGN_ENTITLEMENTS', 'Mullion/Mullion.entitlements'],
])('sets %s to %s in both configurations', (name, expectedValue) => {
  expect(getBuildSettings(name)).toEqual([expectedValue, expectedValue]);
});

test.each(['InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
  'copies %s into the app',
  fileName => {
    expect(resourcesPhase).toContain(`${fileName} in Resources`);
  },
);

test('starts the component that index.js registers', () => {
  expect(readText('ios/Mullion/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

describe('scene life cycle', () => {
  test('has one scene, whose delegate is SceneDelegate', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
        ],
      },
    });
  });

  test('has SceneDelegate among the compiled sources', () => {
    const [sourcesPhase] = xcodeProject.match(
      /isa = PBXSourcesBuildPhase;[^}]+/,
    );

    expect(sourcesPhase).toContain('SceneDelegate.swift in Sources');
  });
});

test('keeps the debug information in a source map, not in the bytecode', () => {
  expect(readText('ios/.xcode.env')).toMatch(/^export SOURCEMAP_FILE=/m);
});

test('minifies the release bundle', () => {
  expect(readText('ios/.xcode.env')).toContain(
    'export EXTRA_PACKAGER_ARGS="--minify true"',
  );
});

test('has an icon without an alpha channel', () => {
  const COLOR_TYPE_OFFSET = 25;
  const RGB_COLOR_TYPE = 2;
  const png = readFileSync(
    resolvePath('ios/Mullion/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );

  expect(png[COLOR_TYPE_OFFSET]).toBe(RGB_COLOR_TYPE);
});

describe('permissions', () => {
  const englishTexts = readPermissionTexts('en');

  test('include the camera handler of react-native-permissions', () => {
    expect(podfile).toContain("setup_permissions(['Camera'])");
  });

  test('have the English texts in Info.plist, and no others', () => {
    const entries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(entries)).toEqual(englishTexts);
  });

  test.each(LANGUAGES)('have a camera and two photo texts in %s', language => {
    expect(Object.keys(readPermissionTexts(language))).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  test('repeat no text in a second language', () => {
    const texts = LANGUAGES.map(readPermissionTexts).flatMap(Object.values);

    expect([...new Set(texts)]).toEqual(texts);
  });
});

describe('languages', () => {
  test('are listed in Info.plist', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test.each(LANGUAGES)('include %s in the Xcode project', language => {
    expect(xcodeProject).toContain(
      `path = Mullion/${language}.lproj/InfoPlist.strings;`,
    );
  });
});

describe('fonts', () => {
  const fontFiles = readdirSync(resolvePath('src/assets/fonts')).filter(name =>
    name.endsWith('.ttf'),
  );

  test('are registered in Info.plist', () => {
    expect(new Set(infoPlist.UIAppFonts)).toEqual(new Set(fontFiles));
  });

  test.each(fontFiles)('include %s from src/assets/fonts', fileName => {
    expect(xcodeProject).toContain(`path = "../src/assets/fonts/${fileName}"`);
    expect(resourcesPhase).toContain(`${fileName} in Resources`);
  });
});

describe('iCloud', () => {
  test('is entitled for documents and the key-value store', () => {
    expect(readPlist('ios/Mullion/Mullion.entitlements')).toEqual({
      'com.apple.developer.icloud-container-identifiers': [
        'iCloud.app.mullion',
      ],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': [
        'iCloud.app.mullion',
      ],
      'com.apple.developer.ubiquity-kvstore-identifier':
        '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
    });
  });

  test('has its local pod in the Podfile', () => {
    expect(podfile).toContain("pod 'MullionCloud', :path => './MullionCloud'");
  });
});

describe('privacy manifest', () => {
  const privacyManifest = readPlist('ios/Mullion/PrivacyInfo.xcprivacy');

  test('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
  ])('declares %s with reason %s', (category, reason) => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
    });
  });
});
