/** Stands in for the phone's notifications, lock screen and speaker, and remembers what they were told. */
const freshPhone = () => ({
  permission: { granted: false, canAskAgain: true },
  userAllows: true,
  exactAlarms: true,
  liveActivities: true,
  channelImportance: 6,
  alerts: new Map(),
  lockScreen: new Map(),
  rings: 0,
  isSounding: false,
  keptAwakeBy: new Set(),
});

export const phone = freshPhone();
export const resetPhone = () => Object.assign(phone, freshPhone());

export const notifications = {
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => ({ importance: phone.channelImportance })),
  getPermissionsAsync: jest.fn(async () => phone.permission),
  requestPermissionsAsync: jest.fn(async () => {
    phone.permission = { granted: phone.userAllows, canAskAgain: false };
    return phone.permission;
  }),
  scheduleNotificationAsync: jest.fn(async (request) => {
    if (phone.permission.granted) phone.alerts.set(request.identifier, request);
  }),
  cancelScheduledNotificationAsync: jest.fn(async (id) => void phone.alerts.delete(id)),
  dismissNotificationAsync: jest.fn(async () => {}),
};

export const LiveTimerModule = {
  isEnabled: () => phone.liveActivities,
  start: jest.fn(async (content) => void phone.lockScreen.set(content.id, content)),
  update: jest.fn(async (content) => void phone.lockScreen.set(content.id, content)),
  end: jest.fn(async (id) => void phone.lockScreen.delete(id)),
  shownIds: async () => [...phone.lockScreen.keys()],
  canScheduleExactAlarms: () => phone.exactAlarms,
  openExactAlarmSettings: jest.fn(async () => {}),
};

export const audio = {
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({
    seekTo: async () => {},
    play: () => void Object.assign(phone, { rings: phone.rings + 1, isSounding: true }),
    pause: () => void (phone.isSounding = false),
  }),
};

export const keepAwake = {
  activateKeepAwakeAsync: async (tag) => void phone.keptAwakeBy.add(tag),
  deactivateKeepAwake: async (tag) => void phone.keptAwakeBy.delete(tag),
};
