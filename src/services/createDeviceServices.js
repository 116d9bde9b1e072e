import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import * as content from '../bank/generated/content';
import { createDeviceClock } from './ClockService';
import { createBrowserFiles, createPhoneFiles } from './FileService';
import { createBrowserLifecycle, createPhoneLifecycle } from './LifecycleService';
import { createBrowserReminders, createPhoneReminders } from './ReminderService';
import { createBrowserSharing, createPhoneSharing } from './SharingService';
import { createDeviceStorage } from './StorageService';

const browserServices = () => ({
  deviceLanguage: navigator.language.split('-')[0],
  files: createBrowserFiles(),
  lifecycle: createBrowserLifecycle(),
  reminders: createBrowserReminders(),
  sharing: createBrowserSharing(),
});

const phoneServices = () => ({
  deviceLanguage: getLocales()[0].languageCode,
  files: createPhoneFiles(),
  lifecycle: createPhoneLifecycle(),
  reminders: createPhoneReminders(),
  sharing: createPhoneSharing(),
});

/** Everything that the app takes from the world outside it. */
export const createDeviceServices = () => ({
  content,
  storage: createDeviceStorage(),
  clock: createDeviceClock(),
  random: Math.random,
  newId: randomUUID,
  ads: null,
  ...(Platform.OS === 'web' ? browserServices() : phoneServices()),
});
