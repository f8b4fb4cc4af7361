import { readFileSync } from 'node:fs';

const rules = readFileSync(
  'android/app/src/main/res/xml/data_extraction_rules.xml',
  'utf8',
);

function listRules(sectionName: string) {
  const section = new RegExp(`<${sectionName}>.*</${sectionName}>`, 's');
  return section.exec(rules)?.[0].match(/<(include|exclude) [^>]+>/g);
}

test('cloud backup excludes the documents directory', () => {
  expect(listRules('cloud-backup')).toContain(
    '<exclude domain="file" path="." />',
  );
});

test('a device transfer includes only the database and the MMKV files', () => {
  expect(listRules('device-transfer')).toEqual([
    '<include domain="file" path="SQLite/" />',
    '<include domain="file" path="mmkv/" />',
  ]);
});
