import { Q } from '@nozbe/watermelondb';

import { destroyRows, putRows, type Change, type Storage } from './storage';

export async function loadPreferences(storage: Storage): Promise<Map<string, unknown>> {
  const rows = await storage.rows('preferences');
  return new Map(rows.map(({ id, data }) => [id, JSON.parse(data)]));
}

export function putPreference(key: string, value: unknown): Change {
  return putRows('preferences', [{ id: key, data: JSON.stringify(value) }]);
}

export function removePreferences(keys: string[]): Change {
  return destroyRows('preferences', Q.where('id', Q.oneOf(keys)));
}
