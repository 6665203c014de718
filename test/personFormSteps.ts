import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, pressRadio } from './screenSteps';

export async function searchSpecialties(query: string): Promise<void> {
  await pressButton(/^Specialty:/);
  await userEvent.paste(await screen.findByLabelText('Search'), query);
}

/** Fills in the required fields of the person form. */
export async function fillPersonForm(name: string, specialtyName: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText('Full name'), name);
  await pressButton('Today');
  await searchSpecialties(specialtyName);
  await pressRadio(specialtyName);
}
