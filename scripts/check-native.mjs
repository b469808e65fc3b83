// Generates the Android and iOS projects and checks the settings that no browser test can see.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it } from 'node:test';

const require = createRequire(import.meta.url);
const { default: plist } = require('@expo/plist');
const { AndroidConfig, XML } = require('expo/config-plugins');

const { expo: appConfig } = require('../app.json');
const { version, dependencies } = require('../package.json');

const ROOT = join(import.meta.dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const APP_ID = 'app.antebook';
const NAVY = '#0C1420';
const MOST_SESSIONS = 100_000;
const LARGEST_SESSION_BYTES = 2.2 * 1024;
const API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

// In the work tree, prebuild would edit package.json and replace any android/ and ios/.
function prebuildInTemporaryCopy() {
  const copy = mkdtempSync(join(tmpdir(), 'antebook-native-'));
  process.on('exit', () => rmSync(copy, { recursive: true, force: true }));
  for (const input of PREBUILD_INPUTS) {
    cpSync(join(ROOT, input), join(copy, input), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [join(ROOT, 'scripts/expo.mjs'), 'prebuild', '--no-install'], {
    cwd: copy,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  return copy;
}

const project = prebuildInTemporaryCopy();

const read = (path) => readFileSync(join(project, path), 'utf8');
const readPlist = (name) => plist.parse(read(`ios/Antebook/${name}`));
const readResource = (name) => read(`android/app/src/main/res/${name}.xml`);
const manifestPath = (sourceSet) => `android/app/src/${sourceSet}/AndroidManifest.xml`;
const readManifest = (sourceSet) => XML.parseXMLAsync(read(manifestPath(sourceSet)));

// As in Gradle's merge, a build type's manifest overrides the main one.
async function permissionsOf(buildType) {
  const isRemoved = new Map();
  for (const sourceSet of ['main', buildType]) {
    if (!existsSync(join(project, manifestPath(sourceSet)))) continue;
    const { manifest } = await readManifest(sourceSet);
    for (const { $ } of manifest['uses-permission'] ?? []) {
      const name = $['android:name'].replace('android.permission.', '');
      isRemoved.set(name, $['tools:node'] === 'remove');
    }
  }
  const names = [...isRemoved.keys()].sort();
  return {
    requested: names.filter((name) => !isRemoved.get(name)),
    removed: names.filter((name) => isRemoved.get(name)),
  };
}

describe('Both platforms', () => {
  // Prebuild fills in a missing version or build number, so its output alone cannot show this.
  it('state one version and one build number', () => {
    assert.equal(appConfig.version, version);
    assert.equal(appConfig.ios.buildNumber, String(appConfig.android.versionCode));
  });

  it('have no over-the-air updates', async () => {
    assert.equal(appConfig.updates?.enabled, false);
    assert.equal(dependencies['expo-updates'], undefined);
    assert.equal(readPlist('Supporting/Expo.plist').EXUpdatesEnabled, false);
    const enabledOnAndroid = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      await readManifest('main'),
      'expo.modules.updates.ENABLED',
    );
    assert.equal(enabledOnAndroid, 'false');
  });
});

describe('Android', () => {
  it('carries the package name, version and build number', () => {
    const gradle = read('android/app/build.gradle');
    assert.equal(gradle.match(/applicationId '(.+)'/)?.[1], APP_ID);
    assert.equal(gradle.match(/versionName "(.+)"/)?.[1], version);
    assert.equal(Number(gradle.match(/versionCode (\d+)/)?.[1]), appConfig.android.versionCode);
  });

  it('asks only to vibrate in a release build', async () => {
    assert.deepEqual(await permissionsOf('release'), {
      requested: ['VIBRATE'],
      // Leaving these out is not enough, because a library's manifest can add them back.
      removed: [
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ],
    });
  });

  it('can reach Metro in a debug build', async () => {
    const { requested } = await permissionsOf('debug');
    assert.ok(requested.includes('INTERNET'), 'The debug build lacks INTERNET.');
  });

  it('stays out of cloud backup', async () => {
    const { manifest } = await readManifest('main');
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });

  // An import writes the new ledger before it removes the old one.
  it('has room for the largest ledger twice over', () => {
    const cap = read('android/gradle.properties').match(/^AsyncStorage_db_size_in_MB=(\d+)$/m)?.[1];
    const needed = Math.ceil((2 * MOST_SESSIONS * LARGEST_SESSION_BYTES) / 1024 ** 2);
    assert.ok(Number(cap) >= needed, `${needed} MB are needed, but the cap is ${cap ?? 'unset'}.`);
  });

  it("can follow the system's theme", () => {
    assert.match(readResource('values/strings'), /system_ui_user_interface_style"[^>]*>automatic</);
  });

  it('launches on navy, by day and by night', () => {
    const colors = readResource('values/colors');
    assert.match(colors, new RegExp(`"splashscreen_background">${NAVY}<`));
    assert.match(colors, new RegExp(`"activityBackground">${NAVY}<`));
    assert.doesNotMatch(readResource('values-night/colors'), /splashscreen_background/);
    assert.match(readResource('values/styles'), /"android:windowLightStatusBar">false</);
  });

  it('has an adaptive icon with a monochrome layer', () => {
    assert.match(readResource('mipmap-anydpi-v26/ic_launcher'), /<foreground .*<monochrome /s);
    assert.match(readResource('values/colors'), new RegExp(`"iconBackground">${NAVY}<`));
  });
});

describe('iOS', () => {
  const info = readPlist('Info.plist');
  const xcodeProject = read('ios/Antebook.xcodeproj/project.pbxproj');

  it('carries the bundle identifier, version and build number', () => {
    const identifiers = xcodeProject.match(/(?<=PRODUCT_BUNDLE_IDENTIFIER = "?)[\w.-]+/g);
    assert.deepEqual(new Set(identifiers), new Set([APP_ID]));
    assert.equal(info.CFBundleShortVersionString, version);
    assert.equal(info.CFBundleVersion, appConfig.ios.buildNumber);
  });

  it('declares no tracking, collection or encryption', () => {
    const privacy = readPlist('PrivacyInfo.xcprivacy');
    assert.equal(privacy.NSPrivacyTracking, false);
    assert.deepEqual(privacy.NSPrivacyTrackingDomains, []);
    assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
    assert.equal(info.ITSAppUsesNonExemptEncryption, false);
  });

  it('gives a reason for each restricted API that its libraries use', () => {
    const reasons = readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes.map((api) => [
      api.NSPrivacyAccessedAPIType,
      api.NSPrivacyAccessedAPITypeReasons,
    ]);
    assert.deepEqual(Object.fromEntries(reasons), API_REASONS);
  });

  it('stays out of iCloud backup', () => {
    assert.notEqual(info.RCTAsyncStorageExcludeFromBackup, false);
  });

  it('has no entitlement and no extension', () => {
    assert.deepEqual(Object.keys(readPlist('Antebook.entitlements')), []);
    assert.deepEqual(xcodeProject.match(/(?<=com\.apple\.product-type\.)[\w.-]+/g), [
      'application',
    ]);
  });

  // Without it, a build made with Xcode 27 aborts at launch.
  it('uses the scene lifecycle', () => {
    assert.ok(info.UIApplicationSceneManifest, 'Info.plist has no scene manifest.');
    assert.match(read('ios/Antebook/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  });

  it("can follow the system's theme", () => {
    assert.equal(info.UIUserInterfaceStyle, 'Automatic');
  });

  it('launches with the mark on navy, by day and by night', () => {
    const { colors } = JSON.parse(
      read('ios/Antebook/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
    );
    const backgrounds = colors.map(({ color: { components } }) =>
      [components.red, components.green, components.blue].map((part) => Math.round(part * 255)),
    );
    assert.deepEqual(backgrounds, [[...Buffer.from(NAVY.slice(1), 'hex')]]);
    assert.equal(info.RCTRootViewBackgroundColor, Number(NAVY.replace('#', '0xFF')));
    assert.equal(info.UIStatusBarStyle, 'UIStatusBarStyleLightContent');
    assert.match(read('ios/Antebook/SplashScreen.storyboard'), /image="SplashScreenLogo"/);
  });

  it('has an icon', () => {
    const { images } = JSON.parse(
      read('ios/Antebook/Images.xcassets/AppIcon.appiconset/Contents.json'),
    );
    // With no icon configured, prebuild writes a blank one.
    assert.ok(appConfig.icon && images[0]?.filename, 'The app has no icon.');
  });
});
