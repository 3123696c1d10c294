import { createLogger } from '../../src/shared/logging/logger';
import { loadPreferences } from '../../src/shared/preferences/preferences';
import { APPEARANCE_PREFERENCE } from '../../src/shared/theme/appearance';
import { createMemoryStorage } from '../support/nodePlatform';

test('restores a stored value after a restart', async () => {
  const storage = createMemoryStorage();
  (await loadPreferences(storage, createLogger())).setValue(APPEARANCE_PREFERENCE, 'dark');

  const preferences = await loadPreferences(storage, createLogger());

  expect(preferences.getValue(APPEARANCE_PREFERENCE)).toBe('dark');
});

test('returns the default for a stored value that fails the schema', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('preferences', '{"appearance":"sepia"}');

  const preferences = await loadPreferences(storage, createLogger());

  expect(preferences.getValue(APPEARANCE_PREFERENCE)).toBe('system');
});
