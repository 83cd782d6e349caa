// A stand-in for expo-notifications, following its documented behavior.

/** The phone's notification settings and tray. It is reset before each test. */
export const tray = {};

export function resetTray() {
  Object.assign(tray, {
    permission: 'undetermined',
    /** What the member says when asked. */
    answer: 'granted',
    timesAsked: 0,
    token: 'device-token',
    lastResponse: null,
    arrivalListeners: new Set(),
    tapListeners: new Set(),
  });
}
resetTray();

const notificationOf = (data) => ({ request: { content: { data } } });

export const deliverNotification = (data) =>
  tray.arrivalListeners.forEach((listener) => listener(notificationOf(data)));

export function tapNotification(data) {
  const response = { notification: notificationOf(data) };
  tray.lastResponse = response;
  tray.tapListeners.forEach((listener) => listener(response));
}

const permissions = () => ({
  granted: tray.permission === 'granted',
  canAskAgain: tray.permission !== 'denied',
});

function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    tray.timesAsked += 1;
    tray.permission = tray.answer;
    return permissions();
  },
  async getDevicePushTokenAsync() {
    if (!tray.token) throw new Error('Push is not available in this build');
    return { data: tray.token };
  },
  addNotificationReceivedListener: (listener) =>
    listen(tray.arrivalListeners, listener),
  addNotificationResponseReceivedListener: (listener) =>
    listen(tray.tapListeners, listener),
  getLastNotificationResponse: () => tray.lastResponse,
  clearLastNotificationResponse: () => void (tray.lastResponse = null),
};
