import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';

import { dependencies } from '../package.json';

const app = join(__dirname, '..');
const project = mkdtempSync(join(tmpdir(), 'shiftpay-prebuild-'));
const read = (file) => readFileSync(join(project, file), 'utf8');
const infoPlist = () => plist.parse(read('ios/Shiftpay/Info.plist'));
const manifest = () => read('android/app/src/main/AndroidManifest.xml');

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'brand.json', 'plugins', 'assets']) {
    cpSync(join(app, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(app, '../../node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
    },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

test('both apps carry the identifier, an icon and a splash screen', () => {
  expect(read('ios/Shiftpay.xcodeproj/project.pbxproj')).toMatch(/IDENTIFIER = "?app\.shiftpay/);
  expect(read('android/app/build.gradle')).toContain("applicationId 'app.shiftpay'");
  const pictures = [
    'ios/Shiftpay/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'ios/Shiftpay/Images.xcassets/SplashScreenLogo.imageset/image.png',
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png',
    'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png',
  ];
  expect(pictures.filter((file) => !existsSync(join(project, file)))).toEqual([]);
});

test('iOS asks for location while in use and for nothing else, in both languages', () => {
  const purposes = Object.entries(infoPlist()).filter(([key]) => key.endsWith('UsageDescription'));
  expect(purposes).toEqual([
    ['NSLocationWhenInUseUsageDescription', expect.stringContaining('השבת')],
  ]);
  expect(read('ios/Shiftpay/Supporting/he.lproj/InfoPlist.strings')).toContain('השבת');
  expect(read('ios/Shiftpay/Supporting/en.lproj/InfoPlist.strings')).toContain('Sabbath');
  expect(infoPlist().UIBackgroundModes).toBeUndefined();
});

test('iOS is entitled to Apple sign-in, and not to push', () => {
  const entitlements = plist.parse(read('ios/Shiftpay/Shiftpay.entitlements'));
  expect(Object.keys(entitlements)).toEqual(['com.apple.developer.applesignin']);
});

test('Google can return to the iPhone app', () => {
  const schemes = infoPlist().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  expect(schemes).toContain('com.googleusercontent.apps.123-abc');
});

test("Android keeps only the permissions in use, of the app's and its native modules'", () => {
  const ofModules = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(join(project, file)));
  const tags = [manifest(), ...ofModules.map(read)].join().match(/<uses-permission [^>]*>/g);
  const nameIn = (tag) => /android:name="(?:android\.permission\.)?([^"]+)/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
  const kept = new Set(tags.map(nameIn).filter((name) => !removed.includes(name)));
  expect([...kept].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('neither system copies the database to its cloud', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  expect(read('ios/Shiftpay/AppDelegate.swift')).toMatch(
    /"SQLite"[^]*isExcludedFromBackup = true[^]*startReactNative/,
  );
});

test('Hebrew comes first, and the app may choose either direction', () => {
  expect(infoPlist()).toMatchObject({
    CFBundleDevelopmentRegion: 'he',
    CFBundleLocalizations: ['he', 'en'],
  });
  expect(Object.keys(infoPlist()).filter((key) => key.includes('RTL'))).toEqual([]);
  expect(manifest()).toContain('android:supportsRtl="true"');
});

test('Android forgets an old shortcut before the libraries read it, and passes on a new one', () => {
  expect(read('android/app/src/main/java/app/shiftpay/MainActivity.kt')).toMatch(
    /LAUNCHED_FROM_HISTORY[^]*ACTION_MAIN[^]*super\.onCreate[^]*onNewIntent\(intent\)/,
  );
});
