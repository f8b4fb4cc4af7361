import { readFileSync } from 'node:fs';
import launchBackground from '../../ios/Sayleaf/Images.xcassets/LaunchBackground.colorset/Contents.json';
import { version } from '../../package.json';
import { darkPalette, lightPalette } from '../../src/theme/palette';

const androidManifest = readFileSync(
  'android/app/src/main/AndroidManifest.xml',
  'utf8',
);
const infoPlist = readFileSync('ios/Sayleaf/Info.plist', 'utf8');

describe('Android', () => {
  test('turns cloud backup off', () => {
    expect(androidManifest).toContain('android:allowBackup="false"');
  });

  test("shrinks a release without R8's optimizer, which breaks Expo modules", () => {
    expect(readFileSync('android/app/build.gradle', 'utf8')).toContain(
      'getDefaultProguardFile("proguard-android.txt")',
    );
  });

  test.each([
    'TransportBackendDiscovery',
    'JobInfoSchedulerService',
    'AlarmManagerSchedulerBroadcastReceiver',
  ])("removes ML Kit's metrics component %s", className => {
    expect(androidManifest).toMatch(
      new RegExp(`\\.${className}"[^>]+tools:node="remove"`),
    );
  });

  test.each([
    ['values', lightPalette.background],
    ['values-night', darkPalette.background],
  ])('launches on the background of the palette in %s', (directory, color) => {
    expect(
      readFileSync(`android/app/src/main/res/${directory}/colors.xml`, 'utf8'),
    ).toContain(`<color name="sayleaf_background">${color}</color>`);
  });
});

describe('iOS', () => {
  test('has the version of package.json in both configurations', () => {
    const project = readFileSync(
      'ios/Sayleaf.xcodeproj/project.pbxproj',
      'utf8',
    );

    expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
      version,
      version,
    ]);
  });

  test.each(['Camera', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'])(
    'has a usage description for %s',
    permission => {
      expect(infoPlist).toMatch(
        new RegExp(`NS${permission}UsageDescription</key>\\s*<string>Sayleaf `),
      );
    },
  );

  test('declares background audio', () => {
    expect(infoPlist).toMatch(
      /UIBackgroundModes<\/key>\s*<array>\s*<string>audio</,
    );
  });

  test('launches on the light and dark background of the palette', () => {
    const colors = launchBackground.colors.map(({ color }) => {
      const { red, green, blue } = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '');
    });

    expect(colors).toEqual([lightPalette.background, darkPalette.background]);
  });
});
