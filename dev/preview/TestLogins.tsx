import { type ReactElement, useEffect, useState } from 'react';

import { saveCredentials } from '@/data/session/credentials';
import { logError } from '@/lib/logError';

import { createDevClient, type TestLogin } from '../devClient';
import { secureStorage, useHasSecrets } from './services/storage';
import { previewSettings } from './settings';

const RETRY_INTERVAL_MS = 2000;

const devClient = createDevClient(previewSettings.apiUrl);

export function TestLoginButtons(): ReactElement {
  const logins = useTestLogins();

  if (!logins) {
    return <p>Waiting for the server…</p>;
  }

  return (
    <>
      {logins.map(({ label, email }) => (
        <button key={email} className="login" onClick={() => signIn(email)}>
          <strong>{label}</strong>
          <span>{email}</span>
        </button>
      ))}
    </>
  );
}

/** Offers the test logins above the sign-in screen in a window too narrow for the frame. */
export function TestLoginBar(): ReactElement | null {
  return useHasSecrets() ? null : (
    <nav className="login-bar" aria-label="Test logins">
      <TestLoginButtons />
    </nav>
  );
}

async function signIn(email: string): Promise<void> {
  const { userId, token } = await devClient.createSession(email);

  await saveCredentials(secureStorage, userId, token);
  window.location.assign('/');
}

function useTestLogins(): TestLogin[] | undefined {
  const [logins, setLogins] = useState<TestLogin[]>();

  useEffect(() => {
    if (logins) {
      return undefined;
    }

    const loadLogins = (): void => void devClient.listTestLogins().then(setLogins, logError);
    const interval = setInterval(loadLogins, RETRY_INTERVAL_MS);

    loadLogins();

    return () => clearInterval(interval);
  }, [logins]);

  return logins;
}
