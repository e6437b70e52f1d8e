import type { Phone } from './Phone';

/** What the app has handed to the phone's notification service. */
export function listScheduledNotifications({ page }: Phone) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('notifications.scheduled') ?? '[]'));
}

export function tapNotification({ page }: Phone, { target }) {
  return page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('notificationtap', { detail })),
    target,
  );
}
