import { openDatabaseSync } from 'expo-sqlite';

import { openPhoneDatabase } from './phone-database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

test('prepares a repeated query once', () => {
  const prepareSync = jest.fn(() => ({ executeSync: () => ({ changes: 1 }) }));
  openDatabaseSync.mockReturnValue({ prepareSync });
  const database = openPhoneDatabase();

  database.run('DELETE FROM projects');
  database.run('DELETE FROM projects');

  expect(prepareSync.mock.calls).toEqual([['DELETE FROM projects']]);
});
