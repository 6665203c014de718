import type { ReactElement } from 'react';

import { TestLoginButtons } from './TestLogins';

export function DeviceFrame(): ReactElement {
  return (
    <main className="stage">
      <iframe className="device" title="Pentad" src={window.location.href} />
      <aside className="tools">
        <h1>Pentad preview</h1>
        <p>Sign in with any email address. Its code arrives in a banner on the phone.</p>
        <h2>Test logins</h2>
        <TestLoginButtons />
      </aside>
    </main>
  );
}
