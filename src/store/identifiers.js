import uuid from 'react-native-uuid';

export function createId() {
  return uuid.v4();
}

export function createTimestamp() {
  return new Date().toISOString();
}
