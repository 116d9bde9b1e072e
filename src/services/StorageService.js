import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text by key. `get` gives null for a missing key, and any call may reject. */
export const createDeviceStorage = () => ({
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
});
