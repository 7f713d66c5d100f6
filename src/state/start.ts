import { randomUUID } from 'expo-crypto';

import { afterPaint } from '@/platform/afterPaint';
import { openExpoDriver } from '@/storage/expoDriver';

import { App } from './app';

export async function startOnDevice(): Promise<App> {
  return App.start(await openExpoDriver(), { now: () => new Date().toISOString(), newId: randomUUID, afterPaint });
}

export { NewerDatabaseError } from '@/storage/open';
export { DATABASE_NAME } from '@/storage/schema';
