import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {LANGUAGES, readText, readXml} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const {manifest} = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const buildScript = readText('android/app/build.gradle');
const mainActivity = readText(
  `${MAIN_DIRECTORY}/java/app/mullion/MainActivity.kt`,
);

/** Reads the file that a manifest reference such as `@xml/name` points to. */
const readResource = reference =>
  readXml(`${MAIN_DIRECTORY}/res/${reference.slice(1)}.xml`);

const isRemoval = permission => permission['tools:node'] === 'remove';
const getName = element => element['android:name'];

test('keeps the activity when a Bluetooth meter sleeps and reconnects', () => {
  const configChanges = manifest.application.activity['android:configChanges'];

  expect(configChanges.split('|')).toEqual(
    expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
  );
});

test('minifies the release bundle', () => {
  expect(buildScript).toContain('extraPackagerArgs = ["--minify", "true"]');
});

test('starts the component that index.js registers', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test('sets the fragment factory before Android restores fragments', () => {
  expect(mainActivity).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)[^}]*super\.onCreate/,
  );
});

test('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('lists the six languages', () => {
  const config = readResource(manifest.application['android:localeConfig']);

  expect(config['locale-config'].locale.map(getName)).toEqual(LANGUAGES);
});

test('has an adaptive icon with a monochrome layer', () => {
  const icon = readResource('@mipmap-anydpi-v26/ic_launcher')['adaptive-icon'];

  const drawable = readResource(icon.monochrome['android:drawable']);
  expect(drawable).toHaveProperty('vector.path');
});

test('packages the fonts from src/assets/fonts', () => {
  expect(buildScript).toContain('from("$rootDir/../src/assets/fonts")');
  expect(buildScript).toContain('main.assets.srcDir(fontAssetsDirectory)');
  expect(buildScript).toContain('dependsOn(copyFonts)');
});

describe('permissions', () => {
  test('are only CAMERA and VIBRATE in the release', () => {
    const release = readXml('android/app/src/release/AndroidManifest.xml');
    const permissions = [
      ...manifest['uses-permission'],
      ...release.manifest['uses-permission'],
    ];
    const removedNames = permissions.filter(isRemoval).map(getName);

    expect(
      permissions.map(getName).filter(name => !removedNames.includes(name)),
    ).toEqual(['android.permission.CAMERA', 'android.permission.VIBRATE']);
  });

  test('exclude the storage permission that react-native-fs declares', () => {
    expect(
      manifest['uses-permission'].filter(isRemoval).map(getName),
    ).toContain('android.permission.WRITE_EXTERNAL_STORAGE');
  });

  test('do not make a camera a requirement', () => {
    expect(manifest['uses-feature']).toContainEqual({
      'android:name': 'android.hardware.camera',
      'android:required': 'false',
    });
  });
});

describe('backup', () => {
  test('is not allowed', () => {
    expect(manifest.application['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes every domain from %s',
    section => {
      const rules = readResource(
        manifest.application['android:dataExtractionRules'],
      )['data-extraction-rules'];

      expect(rules[section].exclude.map(rule => rule.domain)).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]);
    },
  );
});

describe('release signing', () => {
  test('does not use the debug key', () => {
    const [, signingConfig] = buildScript.match(
      /release \{\s*signingConfig (.+)/,
    );

    expect(signingConfig).toBe('signingConfigs.findByName("release")');
  });

  test.each(['STORE_FILE', 'STORE_PASSWORD', 'KEY_ALIAS', 'KEY_PASSWORD'])(
    'reads MULLION_UPLOAD_%s from the Gradle properties',
    suffix => {
      expect(buildScript).toContain(
        `project.property("MULLION_UPLOAD_${suffix}")`,
      );
    },
  );
});
