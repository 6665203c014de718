import { type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

const DISPLAY_DURATION_MS = 15_000;

export interface PreviewNotification {
  title: string;
  body: string;
  onPress?: () => void;
}

const useBannerStore = create<{ notification?: PreviewNotification }>(() => ({}));

/** Shows a banner at the top of the preview, as a phone shows a notification. */
export function showNotification(notification: PreviewNotification): void {
  useBannerStore.setState({ notification });
}

function hideNotification(): void {
  useBannerStore.setState({ notification: undefined });
}

export function NotificationBanner(): ReactElement | null {
  const { notification } = useBannerStore();

  useEffect(() => {
    const timer = setTimeout(hideNotification, DISPLAY_DURATION_MS);

    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) {
    return null;
  }

  function handleClick(): void {
    hideNotification();
    notification?.onPress?.();
  }

  return (
    <button className="notification" data-testid="notification" onClick={handleClick}>
      <strong>{notification.title}</strong>
      <span>{notification.body}</span>
    </button>
  );
}
