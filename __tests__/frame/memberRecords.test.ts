import {z} from 'zod';
import {createMemberRecords} from '../../src/stores/memberRecords';
import {createMemoryStorage} from '../../src/stores/memoryStorage';

const createRecords = () => {
  const storage = createMemoryStorage();
  return {storage, records: createMemberRecords(storage, 'maya')};
};

test('evicts the caches to store a record on a full disk', async () => {
  const {storage, records} = createRecords();
  await storage.setItem('cache:maya-schedule', 'cached');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  expect(await records.writeRecord('note', 'text')).toBe(true);
  expect(await storage.getAllKeys()).toEqual(['member:maya:note']);
  expect(records.diskStatus.getState()).toBe('low');
});

test('keeps the previous version when a write fails even after eviction', async () => {
  const {storage, records} = createRecords();
  await records.writeRecord('note', 'first');
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  expect(await records.writeRecord('note', 'second')).toBe(false);
  expect(await records.readRecord('note', z.string())).toBe('first');
  expect(records.diskStatus.getState()).toBe('full');
});

test('lists the readable records beside a truncated one', async () => {
  const {storage, records} = createRecords();
  await records.writeRecord('note:1', 'intact');
  await storage.setItem('member:maya:note:2', '{"version":1,"da');

  expect(await records.listRecords('note:', z.string())).toEqual(['intact']);
});
