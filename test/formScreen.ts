import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderApp, waitUntilSynced } from './renderApp';
import { startFakeServer } from './startFakeServer';
import { createTestDevice } from './testDevice';

/** Signs a new specialist in. The test arranges data, then calls `openForm`. */
export async function setUpFormTest() {
  const server = await startFakeServer();
  const user = await server.createSpecialist();
  const device = await createTestDevice(server, user);

  async function openForm(url: string) {
    await renderApp(device, url);
    await screen.findByLabelText('Title');
  }

  /** Waits for the toast that confirms a write, then reads the collection from the server. */
  async function listSavedRecords<Name extends 'credits' | 'education'>(name: Name, toast: string) {
    await screen.findByText(toast);
    await waitUntilSynced(device);

    return user.listRecords(name);
  }

  return { server, user, device, openForm, listSavedRecords };
}

export function fillFields(valuesByLabel: Record<string, string>): void {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
