import { screen } from '@testing-library/react-native';

import { renderApp, waitUntilSynced } from './renderApp';
import { setUpSpecialist } from './setUpSpecialist';

/** Signs a new specialist in. The test arranges data, then calls `openForm`. */
export async function setUpFormTest() {
  const { server, user, device } = await setUpSpecialist();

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
