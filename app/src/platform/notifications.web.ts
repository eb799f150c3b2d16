import type { NoticeTarget, Notifications } from './types';

const shown = new Set<Notification>();
let opener: ((target: NoticeTarget) => void) | undefined;

/** Browsers on phones allow notifications only to a service worker, which this app doesn't have. */
const isSupported = 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

export const notifications: Notifications = {
  async permission() {
    if (!isSupported) return 'unsupported';
    return Notification.permission === 'default' ? 'askable' : Notification.permission;
  },
  requestPermission: async () => void (await Notification.requestPermission()),
  async show({ id, title, body, target }) {
    if (!isSupported || Notification.permission !== 'granted') return;
    // The tag makes several open tabs show it once.
    const notification = new Notification(title, { body, tag: id, icon: '/app/icon-192.png' });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      focus();
      opener?.(target);
      notification.close();
    };
  },
  onOpen(listener) {
    opener = listener;
    return () => {
      opener = undefined;
    };
  },
  onPushToken: () => () => {},
  async clear() {
    for (const notification of shown) notification.close();
  },
};
