import AsyncStorage from '@react-native-async-storage/async-storage';

const put = (key, value) =>
  value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value);

// On iOS a write that the disk refuses still changes what is read back, so the old value is put back.
const setOrLeave = async (key, value) => {
  const earlier = await AsyncStorage.getItem(key);
  try {
    await put(key, value);
  } catch (error) {
    await put(key, earlier).catch(() => {});
    throw error;
  }
};

/** Text by key. `get` gives null for a missing key. Any call may reject, and a `set` that does changes nothing. */
export const createDeviceStorage = () => ({
  get: (key) => AsyncStorage.getItem(key),
  set: setOrLeave,
  remove: (key) => put(key, null),
  keys: () => AsyncStorage.getAllKeys(),
});
