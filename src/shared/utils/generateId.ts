import uuid from 'react-native-uuid';

/** Returns a version 4 UUID. Its source is `Math.random`, so it must not serve as a secret. */
export function generateId(): string {
  return uuid.v4();
}
