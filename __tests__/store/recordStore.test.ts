import * as v from 'valibot';
import { createRecordStore } from '../../src/store/recordStore';
import { createFakeKeyValueStorage } from '../../test/keyValueStorage.fake';

const schema = v.object({ count: v.number() });

test('a written record reads back', () => {
  const records = createRecordStore(createFakeKeyValueStorage());
  records.writeRecord('key', { count: 1 });
  expect(records.readRecord('key', schema)).toEqual({ count: 1 });
});

test('a rejected write returns false', () => {
  const records = createRecordStore(
    createFakeKeyValueStorage({ isFull: true }),
  );
  expect(records.writeRecord('key', { count: 1 })).toBe(false);
});

describe.each([
  ['truncated JSON', '{"version":1,"val'],
  ['a newer version', '{"version":2,"value":{"count":1}}'],
  ['a wrong field type', '{"version":1,"value":{"count":"1"}}'],
])('a record with %s', (_name, json) => {
  function readInvalidRecord() {
    const storage = createFakeKeyValueStorage({
      values: new Map([['key', json]]),
    });
    const records = createRecordStore(storage);
    records.readRecord('key', schema);
    return { storage, records };
  }

  test('is reported', () => {
    expect(readInvalidRecord().records.listUnreadableKeys()).toEqual(['key']);
  });

  test('survives a write to its key', () => {
    const { storage, records } = readInvalidRecord();
    records.writeRecord('key', { count: 2 });
    expect([...storage.values.values()]).toContain(json);
  });

  test('survives archiving', () => {
    const { storage, records } = readInvalidRecord();
    records.archiveUnreadableRecords();
    expect([...storage.values.values()]).toEqual([json]);
  });
});
