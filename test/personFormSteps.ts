import { screen, userEvent } from '@testing-library/react-native';

export async function searchSpecialties(query: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name: /^Specialty:/ }));
  await userEvent.paste(await screen.findByLabelText('Search'), query);
}

/** Fills in the required fields of the person form. */
export async function fillPersonForm(name: string, specialtyName: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText('Full name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Today' }));
  await searchSpecialties(specialtyName);
  await userEvent.press(await screen.findByRole('radio', { name: specialtyName }));
}
