import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { dependencies } from '../package.json';
import { mergePermissions } from './androidPermissions';
import { resolveLinkedLibraries, type NativePlatform } from './autolinking';

// Runs the checks of the native projects that need neither Xcode nor the Android SDK.

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
];

function checkAutolinking(platform: NativePlatform): void {
  const expectedNames = [
    ...readdirSync('modules').filter(name =>
      existsSync(`modules/${name}/index.ts`),
    ),
    ...Object.keys(dependencies).filter(name =>
      existsSync(`node_modules/${name}/android`),
    ),
  ];
  const linkedNames = resolveLinkedLibraries(platform).map(({ name }) => name);
  const missingNames = expectedNames.filter(
    name => !linkedNames.includes(name),
  );
  assert(
    missingNames.length === 0,
    `Autolinking for ${platform} omits ${missingNames.join(', ')}.`,
  );
  console.log(`Autolinking for ${platform}: ${expectedNames.join(', ')}`);
}

function checkAndroidPermissions(): void {
  const permissions = mergePermissions([
    'android/app',
    ...resolveLinkedLibraries('android').flatMap(
      library => library.gradleDirectories,
    ),
  ]);
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  console.log(`Android permissions: ${permissions.join(', ')}`);
}

function checkCodegen(): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      '--outputPath=dist/codegen',
    ],
    { encoding: 'utf8' },
  );
  console.log('Codegen: no errors');
}

function checkSyntax(language: 'Kotlin' | 'Swift'): void {
  const rule = {
    id: 'syntax-error',
    language,
    severity: 'error',
    rule: {
      any: [
        { kind: 'ERROR' },
        // The parser recovers from a missing bracket by inserting an empty node.
        { kind: 'source_file', has: { regex: '^$', stopBy: 'end' } },
      ],
    },
  };
  execFileSync(
    'node_modules/.bin/ast-grep',
    [
      'scan',
      '--inline-rules',
      JSON.stringify(rule),
      'android',
      'ios',
      'modules',
    ],
    { stdio: 'inherit' },
  );
  console.log(`${language} syntax: no errors`);
}

checkAutolinking('android');
checkAutolinking('ios');
checkAndroidPermissions();
checkCodegen();
checkSyntax('Kotlin');
checkSyntax('Swift');
