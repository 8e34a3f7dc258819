import { createKeyValueStore } from '../../src/services/key-value-store';
import { createFakeLibraries } from '../../test/fakes/libraries';

it('opens one MMKV instance that recovers from errors', () => {
  const libraries = createFakeLibraries();
  const keyValueStore = createKeyValueStore(libraries);

  keyValueStore.setString('jobs', '[]');
  keyValueStore.getString('jobs');

  expect(libraries.createMMKV.mock.calls).toEqual([
    [{ id: 'quoin', recoveryStrategy: 'recover-on-error' }],
  ]);
});

it('trims the file after clearing it', () => {
  const calls = [];
  const mmkv = {
    clearAll: () => calls.push('clearAll'),
    trim: () => calls.push('trim'),
  };

  createKeyValueStore({ createMMKV: () => mmkv }).removeAllKeys();

  expect(calls).toEqual(['clearAll', 'trim']);
});

it('throws when MMKV does not remove a key', () => {
  const libraries = createFakeLibraries();
  libraries.mmkv.set('jobs', '[]');
  libraries.mmkv.remove = () => false;

  expect(() => createKeyValueStore(libraries).removeKey('jobs')).toThrow(
    'Failed to remove key "jobs"',
  );
});
