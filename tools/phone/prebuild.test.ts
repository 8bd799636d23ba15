import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { APP } from '../build/paths';

const fromApp = createRequire(join(APP, 'package.json'));
const { XML } = fromApp('expo/config-plugins');
const plist = createRequire(fromApp.resolve('expo/package.json'))('@expo/plist').default;

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const readText = (path) => readFileSync(join(project, path), 'utf8');
const readPlist = (path) => plist.parse(readText(`ios/MailSearch/${path}`));
const readXml = (path) => XML.readXMLAsync({ path });
const attribute = (name) => (element) => element.$[name];
const nameOf = attribute('android:name');
const isRemoved = (element) => element.$['tools:node'] === 'remove';

function expo(program, cwd, ...args) {
  return execFileSync(process.execPath, [join(APP, 'node_modules/expo/bin', program), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

const autolink = (command, platform) =>
  JSON.parse(expo('autolinking', APP, command, '--platform', platform, '--json'));

beforeAll(() => {
  for (const file of ['app.json', 'package.json']) cpSync(join(APP, file), join(project, file));
  for (const name of ['assets', 'locales', 'modules', 'node_modules', 'notices.plugin.js']) {
    symlinkSync(join(APP, name), join(project, name));
  }
  expo('cli', project, 'prebuild', '--no-install');
});
afterAll(() => rmSync(project, { recursive: true }));

describe('the Android project', () => {
  let manifest, application, expoModules, otherLibraries;
  beforeAll(async () => {
    ({ manifest } = await readXml(join(project, 'android/app/src/main/AndroidManifest.xml')));
    [application] = manifest.application;
    expoModules = autolink('resolve', 'android').modules.flatMap((module) => module.projects);
    otherLibraries = autolink('react-native-config', 'android').dependencies;
  });

  test('links our model module and the socket library', () => {
    expect(JSON.stringify(expoModules)).toContain(
      'app.mailsearch.ondevicemodel.OnDeviceModelModule',
    );
    expect(otherLibraries).toHaveProperty('react-native-tcp-socket');
  });

  test("asks for network and vibration only, with every linked library's manifest merged", async () => {
    const libraries = [
      ...expoModules,
      ...Object.values(otherLibraries).map((library) => library.platforms.android),
    ].map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'));
    const manifests = await Promise.all(libraries.filter(existsSync).map(readXml));
    const permissions = [manifest, ...manifests.map((file) => file.manifest)].flatMap(
      (each) => each?.['uses-permission'] ?? [],
    );
    const removed = manifest['uses-permission'].filter(isRemoved).map(nameOf);
    const granted = new Set(permissions.map(nameOf).filter((name) => !removed.includes(name)));

    expect([...granted].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
    // From androidx.biometric, which Gradle fetches for expo-secure-store.
    expect(removed).toContain('android.permission.USE_BIOMETRIC');
    expect(removed).toContain('android.permission.USE_FINGERPRINT');
  });

  test('keeps the database and passwords out of backups and device transfer', async () => {
    expect(application.$['android:allowBackup']).toBe('false');
    // From Android 12, a transfer ignores allowBackup and follows these rules.
    const rules = application.$['android:dataExtractionRules'].replace('@', '');
    const library = dirname(fromApp.resolve('expo-secure-store/package.json'));
    const file = await readXml(join(library, `android/src/main/res/${rules}.xml`));
    for (const kind of ['cloud-backup', 'device-transfer']) {
      const [{ include, exclude }] = file['data-extraction-rules'][kind];
      expect(include.map(attribute('domain'))).toEqual(['sharedpref']);
      expect(exclude.map(attribute('path'))).toEqual(['SecureStore']);
    }
  });

  test("removes ML Kit's start-up and reporting, and adds no component of its own", () => {
    const components = [...application.provider, ...application.service, ...application.receiver];
    expect(components.every(isRemoved)).toBe(true);
    expect(components.map((component) => nameOf(component).split('.').pop())).toEqual([
      'MlKitInitProvider',
      'TransportBackendDiscovery',
      'JobInfoSchedulerService',
      'AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  test('has no update service and no cleartext HTTP', () => {
    const updates = application['meta-data'].find((data) =>
      nameOf(data).endsWith('updates.ENABLED'),
    );
    expect(updates.$['android:value']).toBe('false');
    expect(expoModules.map((module) => module.name)).not.toContain('expo-updates');
    expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  test("starts at ML Kit's lowest Android version", () => {
    expect(readText('android/gradle.properties')).toMatch(/^android.minSdkVersion=26$/m);
  });
});

describe('the iOS project', () => {
  test('links both of our modules and the socket library, and no update service', () => {
    const { modules } = autolink('resolve', 'apple');
    expect(JSON.stringify(modules)).toMatch(/"OnDeviceModelModule".*"PrivateStorageModule"/);
    expect(modules.map((module) => module.packageName)).not.toContain('expo-updates');
    expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
    expect(autolink('react-native-config', 'ios').dependencies).toHaveProperty(
      'react-native-tcp-socket',
    );
  });

  test('uses the scene lifecycle, without which iOS 27 stops the app at launch', () => {
    const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    const delegate = readText('ios/MailSearch/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('UIWindow(frame:');
  });

  test('declares no collection and no tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
    expect(readText('ios/MailSearch.xcodeproj/project.pbxproj')).toContain('PrivacyInfo.xcprivacy');
  });

  test('asks for the network only, and shares no files', () => {
    const info = readPlist('Info.plist');
    const sensitive = /UsageDescription$|BackgroundModes|FileSharing|DocumentsInPlace/;
    expect(Object.keys(info).filter((key) => sensitive.test(key))).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(readPlist('MailSearch.entitlements')).toEqual({});
  });
});

test("both projects carry the word list's notice", () => {
  for (const folder of ['ios/MailSearch', 'android/app/src/main/assets']) {
    expect(readText(`${folder}/NOTICES.txt`)).toMatch(/Kevin Atkinson.*Princeton.*Kuenning/s);
  }
  expect(readText('ios/MailSearch.xcodeproj/project.pbxproj')).toContain(
    'NOTICES.txt in Resources',
  );
});

test('both projects carry the fonts under the names that the screens use', () => {
  const fonts = ['PretendardJP-Medium.otf', 'PretendardJP-Bold.otf'];
  expect(readPlist('Info.plist').UIAppFonts).toEqual(fonts);
  for (const font of fonts) {
    expect(existsSync(join(project, 'android/app/src/main/assets/fonts', font))).toBe(true);
  }
});
