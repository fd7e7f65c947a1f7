/** Replaces only Notifee's native module, so that its own JavaScript validates every call. */
import type { AndroidChannel, Notification, TimestampTrigger } from '@notifee/react-native';
import { NativeModules } from 'react-native';

function createNativeMethod<Parameters extends unknown[], Result = void>(result?: Result) {
  return jest.fn<Promise<Result | undefined>, Parameters>(() => Promise.resolve(result));
}

const SETTINGS = { authorizationStatus: 1, android: { alarm: 1 } };

export const nativeNotifee = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings: createNativeMethod(SETTINGS),
  requestPermission: createNativeMethod(SETTINGS),
  openNotificationSettings: createNativeMethod(),
  openAlarmPermissionSettings: createNativeMethod(),
  createChannel: createNativeMethod<[AndroidChannel]>(),
  setNotificationCategories: createNativeMethod(),
  createTriggerNotification: createNativeMethod<[Notification, TimestampTrigger]>(),
  displayNotification: createNativeMethod<[Notification]>(),
  cancelAllNotificationsWithIds: createNativeMethod(),
  cancelTriggerNotificationsWithIds: createNativeMethod(),
  cancelDisplayedNotificationsWithIds: createNativeMethod(),
  getTriggerNotificationIds: createNativeMethod(['reminder-1']),
  getDisplayedNotifications: createNativeMethod([{ notification: { id: 'alert-1' } }]),
  getInitialNotification: createNativeMethod<[], object | null>(null),
};

NativeModules.NotifeeApiModule = nativeNotifee;
