import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';

const root = join(import.meta.dirname, '..');
const modules = join(root, 'node_modules');
const IOS = 'ios/MortgageReview';
const ANDROID = 'android/app/src/main';

// Prebuild writes native projects and edits package.json, so it runs on a copy.
const copy = mkdtempSync(join(tmpdir(), 'phone-build-'));
const read = (path: string) => readFileSync(join(copy, path), 'utf8');
const plistValue = (key: string) =>
  new RegExp(`<key>${key}</key>\\s*(<array>.*?</array>|<string>.*?</string>)`, 's').exec(
    read(`${IOS}/Info.plist`),
  )?.[1] ?? '';

const permissionsIn = (manifest: string) =>
  [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(([tag, name]) => ({
    name: name.replace('android.permission.', ''),
    removed: tag.includes('tools:node="remove"'),
  }));

const expo = (...args: string[]) =>
  execFileSync(process.execPath, args, {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

const autolinking = (command: string, platform = 'android') =>
  JSON.parse(expo(join(modules, 'expo/bin/autolinking'), command, '--platform', platform, '--json'));

/** Gradle merges the manifest of each linked library into the app's. */
function libraryManifests() {
  const folders = [
    ...autolinking('resolve').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(autolinking('react-native-config').dependencies).map(({ root }) =>
      join(root, 'android'),
    ),
  ];
  return folders
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

describe('the native projects', () => {
  before(() => {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(join(root, 'apps/mobile', name), join(copy, name), { recursive: true });
    }
    symlinkSync(modules, join(copy, 'node_modules'), 'junction');
    expo(join(modules, 'expo/bin/cli'), 'prebuild', '--no-install');
  });
  after(() => rmSync(copy, { recursive: true }));

  test('Android asks only for the network, notifications and background work', () => {
    const declared = [read(`${ANDROID}/AndroidManifest.xml`), ...libraryManifests()].flatMap(permissionsIn);
    const removed = declared.filter(({ removed }) => removed).map(({ name }) => name);
    const kept = new Set(declared.map(({ name }) => name).filter((name) => !removed.includes(name)));
    assert.deepEqual([...kept].sort(), [
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('Android has the link scheme and the light theme, and allows no backup or plain http', () => {
    const manifest = read(`${ANDROID}/AndroidManifest.xml`);
    assert.match(manifest, /<data android:scheme="mortgagereview"/);
    assert.match(manifest, /android:allowBackup="false"/);
    assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
    assert.match(read(`${ANDROID}/res/values/strings.xml`), /user_interface_style"[^>]*>light</);
  });

  test('Android has our icons and splash', () => {
    const colors = read(`${ANDROID}/res/values/colors.xml`);
    assert.match(colors, /"iconBackground">#002D72</);
    assert.match(colors, /"splashscreen_background">#F8F9FF</);
    assert.match(read(`${ANDROID}/res/mipmap-anydpi-v26/ic_launcher.xml`), /<foreground .*<monochrome /s);
    for (const picture of ['splashscreen_logo', 'notification_icon']) {
      assert.ok(existsSync(join(copy, ANDROID, `res/drawable-xxhdpi/${picture}.png`)), picture);
    }
  });

  test('iOS asks for no protected resource and no remote push', () => {
    assert.doesNotMatch(
      read(`${IOS}/Info.plist`),
      /UsageDescription|remote-notification|UIFileSharingEnabled/,
    );
    assert.doesNotMatch(read(`${IOS}/MortgageReview.entitlements`), /<key>/);
  });

  test('iOS has the link scheme, the light theme and the background task, and keeps its cache out of backups', () => {
    assert.match(plistValue('CFBundleURLSchemes'), /<string>mortgagereview</);
    assert.match(plistValue('UIUserInterfaceStyle'), />Light</);
    assert.match(plistValue('UIBackgroundModes'), />processing</);
    assert.match(read(`${IOS}/Info.plist`), /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
    assert.match(read(`${IOS}/Info.plist`), /NSAllowsArbitraryLoads<\/key>\s*<false/);
  });

  test('iOS starts the app in a scene, without which the iOS 27 SDK ends it at launch', () => {
    assert.match(plistValue('UISceneDelegateClassName'), />EXExpoAppSceneDelegate</);
    const appDelegate = read(`${IOS}/AppDelegate.swift`);
    assert.match(appDelegate, /ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(appDelegate, /startReactNative/);
  });

  test('Sentry’s native code is not linked', () => {
    for (const platform of ['ios', 'android']) {
      const linked = Object.keys(autolinking('react-native-config', platform).dependencies);
      assert.ok(linked.includes('react-native-svg'), platform);
      assert.ok(!linked.includes('@sentry/react-native'), platform);
    }
  });

  test('iOS has our icon and splash', () => {
    for (const set of ['AppIcon.appiconset', 'SplashScreenLogo.imageset']) {
      const [{ filename }] = JSON.parse(read(`${IOS}/Images.xcassets/${set}/Contents.json`)).images;
      const picture = readFileSync(join(copy, IOS, 'Images.xcassets', set, filename));
      assert.ok(picture.length > 1000, set);
    }
    assert.match(read(`${IOS}/SplashScreen.storyboard`), /image="SplashScreenLogo"/);
  });
});
