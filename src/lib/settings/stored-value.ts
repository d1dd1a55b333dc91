import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

/** Returns the JSON value that AsyncStorage holds under `key`, or null if none satisfies `schema`. */
export async function readStoredValue<Value>(
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : (schema.safeParse(JSON.parse(json)).data ?? null);
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
