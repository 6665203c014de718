import { createDevClient } from '../devClient';
import { showNotification } from './NotificationBanner';
import { previewSettings } from './settings';

const POLL_INTERVAL_MS = 1500;

/** Shows each new email of the dev mailbox, such as a sign-in code, as a notification. */
export function watchMailbox(): void {
  const devClient = createDevClient(previewSettings.apiUrl);
  let lastShownTime = Date.now();

  async function showNewMail(): Promise<void> {
    // The server may be stopped or still compiling; the next poll tries again.
    const [mail] = await devClient.listMail().catch(() => []);

    if (mail && Date.parse(mail.sentAt) > lastShownTime) {
      lastShownTime = Date.parse(mail.sentAt);
      showNotification({
        title: `Mail to ${mail.to}`,
        body: mail.code ? `Your sign-in code is ${mail.code}` : mail.subject,
      });
    }
  }

  setInterval(showNewMail, POLL_INTERVAL_MS);
}
