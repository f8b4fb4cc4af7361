import { execFileSync } from 'node:child_process';

export type NativePlatform = 'android' | 'ios';

export interface LinkedLibrary {
  name: string;
  /** Gradle project directories. Empty on iOS. */
  gradleDirectories: string[];
}

interface ExpoResolution {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeResolution {
  dependencies: Record<
    string,
    { name: string; platforms: { android?: { sourceDir: string } } }
  >;
}

function runAutolinking(command: string, platform: string): unknown {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/autolinking', command, '--json', '-p', platform],
    { encoding: 'utf8' },
  );
  return JSON.parse(output);
}

/** Returns the libraries that Gradle or CocoaPods links into the app. */
export function resolveLinkedLibraries(
  platform: NativePlatform,
): LinkedLibrary[] {
  const { modules } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  ) as ExpoResolution;
  const { dependencies } = runAutolinking(
    'react-native-config',
    platform,
  ) as ReactNativeResolution;

  return [
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      gradleDirectories: projects.map(project => project.sourceDir),
    })),
    ...Object.values(dependencies).map(({ name, platforms: { android } }) => ({
      name,
      gradleDirectories: android ? [android.sourceDir] : [],
    })),
  ];
}
