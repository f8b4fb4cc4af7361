import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const rootDirectory = mkdtempSync(join(tmpdir(), 'sayleaf-test-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** The directory is removed after the test file has run. */
export function createTemporaryDirectory(): string {
  return mkdtempSync(join(rootDirectory, 'files-'));
}
