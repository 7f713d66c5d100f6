import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DOMParser } from '@xmldom/xmldom';

const ROOT = join(__dirname, '../../..');
const { dependencies } = require('../../../package.json');
const { expo } = require('../../../app.json');

let folder;
let iosName;
const read = (path) => readFileSync(join(folder, path), 'utf8');
const xml = (text) => new DOMParser().parseFromString(text, 'text/xml');
const all = (node, tag) => [...node.getElementsByTagName(tag)];

function plistValue(node) {
  const children = [...node.childNodes].filter(({ tagName }) => tagName);
  if (node.tagName === 'array') return children.map(plistValue);
  if (node.tagName !== 'dict') return { true: true, false: false }[node.tagName] ?? node.textContent;
  return Object.fromEntries(
    children.flatMap((key, at) => (at % 2 ? [] : [[key.textContent, plistValue(children[at + 1])]])),
  );
}
const plist = (text) => plistValue(all(xml(text), 'dict')[0]);

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'plumbcalc-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  const template = require.resolve('expo/template.tgz');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: folder,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      stdio: 'pipe',
    },
  );
  iosName = readdirSync(join(folder, 'ios'))
    .find((name) => name.endsWith('.xcodeproj'))
    .replace('.xcodeproj', '');
}, 180_000);

afterAll(() => rmSync(folder, { recursive: true }));

/** The text of this file in each dependency that has it. */
const inLibraries = (path) =>
  Object.keys(dependencies)
    .map((name) => join(ROOT, 'node_modules', name, path))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));

describe('Android', () => {
  const permissionsIn = (text) => all(xml(text), 'uses-permission');
  const nameOf = (element) => element.getAttribute('android:name');

  test('a release asks for no permission, and strikes out those that its libraries ask for', () => {
    const own = permissionsIn(read('android/app/src/main/AndroidManifest.xml'));
    expect(own.filter((element) => element.getAttribute('tools:node') !== 'remove').map(nameOf)).toEqual([]);
    expect(existsSync(join(folder, 'android/app/src/release'))).toBe(false);
    const ofLibraries = inLibraries('android/src/main/AndroidManifest.xml').flatMap(permissionsIn).map(nameOf);
    expect(ofLibraries).toContain('android.permission.INTERNET');
    expect(own.map(nameOf)).toEqual(expect.arrayContaining(ofLibraries));
  });

  test('it has its identifier, its icons, its splash screen and its Turkish name', () => {
    expect(read('android/app/build.gradle')).toContain(`applicationId '${expo.android.package}'`);
    const res = 'android/app/src/main/res';
    expect(read(`${res}/mipmap-anydpi-v26/ic_launcher.xml`)).toMatch(/<foreground[^]*<monochrome/);
    expect(readdirSync(join(folder, res, 'drawable-xxxhdpi'))).toContain('splashscreen_logo.png');
    expect(read(`${res}/values-b+tr/strings.xml`)).toContain('Tesisat Hesabı');
  });
});

describe('iOS', () => {
  test('the privacy manifest declares no data and no tracking, and covers what the libraries use', () => {
    const manifest = plist(read(`ios/${iosName}/PrivacyInfo.xcprivacy`));
    expect(manifest).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
    const kindsIn = ({ NSPrivacyAccessedAPITypes: types }) => types.map((type) => type.NSPrivacyAccessedAPIType);
    const used = inLibraries('ios/PrivacyInfo.xcprivacy').map(plist).flatMap(kindsIn);
    expect(used.length).toBeGreaterThan(0);
    expect(kindsIn(manifest)).toEqual(expect.arrayContaining(used));
  });

  test('it runs on iPhone and iPad, and explains only the photo library', () => {
    const project = read(`ios/${iosName}.xcodeproj/project.pbxproj`);
    expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(project).toContain(expo.ios.bundleIdentifier);
    const info = plist(read(`ios/${iosName}/Info.plist`));
    expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(info.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test('its icon is 1024 pixels square and opaque, as the App Store requires', () => {
    const images = join(folder, 'ios', iosName, 'Images.xcassets');
    const png = readFileSync(join(images, 'AppIcon.appiconset/App-Icon-1024x1024@1x.png'));
    const [width, height, colourType] = [png.readUInt32BE(16), png.readUInt32BE(20), png[25]];
    expect([width, height, colourType]).toEqual([1024, 1024, 2]);
    expect(existsSync(join(images, 'SplashScreenLogo.imageset/image@3x.png'))).toBe(true);
  });
});
