import { existsSync, readFileSync } from 'node:fs';

function readPermissionTags(gradleDirectory: string): string[] {
  const manifestPath = `${gradleDirectory}/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) {
    return [];
  }
  return (
    readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]+>/g) ?? []
  );
}

function getPermissionName(tag: string): string {
  return tag.replace(
    /.*android:name="(?:android\.permission\.)?([^"]+)".*/s,
    '$1',
  );
}

/** Merges the manifests' permissions as Gradle does, without those of Maven artifacts. */
export function mergePermissions(gradleDirectories: string[]): string[] {
  const tags = gradleDirectories.flatMap(readPermissionTags);
  const removedNames = tags
    .filter(tag => tag.includes('tools:node="remove"'))
    .map(getPermissionName);
  return [...new Set(tags.map(getPermissionName))]
    .filter(name => !removedNames.includes(name))
    .sort();
}
