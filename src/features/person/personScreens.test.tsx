import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Person } from '@/domain/models';
import { buildCreditEntry, buildPerson, buildReminder, getDateFromToday } from '@test/builders';
import { fillPersonForm } from '@test/personFormSteps';
import { renderApp, waitUntilSynced } from '@test/renderApp';
import { fillFields, pressButton } from '@test/screenSteps';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice } from '@test/testDevice';

async function createAccount(role: 'specialist' | 'hr', overrides?: Partial<Person>) {
  const server = await startFakeServer();
  const user = await server.createUser(role);
  const person = buildPerson(overrides);

  await user.putRecords('people', [person]);

  return { user, person, device: await createTestDevice(server, user) };
}

describe('editing a person', () => {
  it('keeps a field that another device changed while the form was open', async () => {
    const { user, person, device } = await createAccount('specialist');
    await renderApp(device, `/person/${person.id}`);
    await pressButton('Point targets');
    await userEvent.paste(screen.getByLabelText('From courses'), '144');
    await user.putRecords('people', [{ ...person, displayLabel: 'Olga Orlova' }]);

    await pressButton('Save');
    await screen.findByRole('tab', { name: 'Profile' });
    await waitUntilSynced(device);

    expect(await user.listRecords('people')).toMatchObject([
      { displayLabel: 'Olga Orlova', programTarget: 144 },
    ]);
  });

  it('expands the collapsed targets to show an error', async () => {
    const { person, device } = await createAccount('specialist');
    await renderApp(device, `/person/${person.id}`);
    await pressButton('Point targets');
    await userEvent.paste(screen.getByLabelText('Per year'), '12.5');
    await pressButton('Point targets');

    await pressButton('Save');

    expect(await screen.findByText('Enter a whole number from 1 to 1000')).toBeOnTheScreen();
  });

  it('warns that a later cycle start leaves entries uncounted', async () => {
    const { user, person, device } = await createAccount('specialist', {
      cycleStart: getDateFromToday(-100),
    });
    await user.putRecords('credits', [
      buildCreditEntry({ personId: person.id, completedOn: getDateFromToday(-50) }),
    ]);
    await renderApp(device, `/person/${person.id}`);

    await pressButton('Today');

    expect(
      await screen.findByText(/^With this date, 1 entry will stop counting/),
    ).toBeOnTheScreen();
  });

  it('rejects a cycle start inside the previous cycle', async () => {
    const previousCycle = {
      startDate: '2019-03-15',
      endDate: '2024-03-14',
      yearlyTarget: 50,
      cycleTarget: 250,
    };
    const { person, device } = await createAccount('specialist', {
      cycleStart: '2024-03-15',
      previousCycles: [previousCycle],
    });
    await renderApp(device, `/person/${person.id}`);
    await userEvent.paste(await screen.findByLabelText('Cycle start'), '14.03.2024');

    await pressButton('Save');

    expect(await screen.findByText(/^The previous cycle runs until 14 Mar 2024/)).toBeOnTheScreen();
  });

  it('keeps the edits when the user declines to discard them', async () => {
    const { device } = await createAccount('specialist');
    await renderApp(device, '/profile');
    await pressButton('Edit profile');
    await userEvent.paste(await screen.findByLabelText('Full name'), 'Olga Orlova');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Olga Orlova');
  });

  it('leaves the person unchanged when the user discards the edits', async () => {
    const { person, device } = await createAccount('specialist');
    await renderApp(device, '/profile');
    await pressButton('Edit profile');
    await userEvent.paste(await screen.findByLabelText('Full name'), 'Olga Orlova');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeSelected();
    expect(screen.getByText(person.displayLabel)).toBeOnTheScreen();
  });
});

describe('deleting a person', () => {
  it('names the records that go with the person', async () => {
    const { user, person, device } = await createAccount('hr');
    const personId = person.id;
    await user.putRecords('credits', [
      buildCreditEntry({ personId }),
      buildCreditEntry({ personId }),
    ]);
    await user.putRecords('reminders', [buildReminder({ personId })]);
    await renderApp(device, `/person/${personId}`);

    await pressButton('Delete profile');

    expect(
      await screen.findByText(/^This also deletes 2 credit entries, 1 reminder,/),
    ).toBeOnTheScreen();
  });

  it('deletes the person after the confirmation', async () => {
    const { user, person, device } = await createAccount('hr');
    await renderApp(device, `/person/${person.id}`);

    await pressButton('Delete profile');
    await pressButton('Delete');
    await screen.findByText('No profile yet');
    await waitUntilSynced(device);

    expect(await user.listRecords('people')).toEqual([]);
  });

  it('is not offered to a specialist', async () => {
    const { person, device } = await createAccount('specialist');

    await renderApp(device, `/person/${person.id}`);
    await screen.findByLabelText('Full name');

    expect(screen.queryByRole('button', { name: 'Delete profile' })).not.toBeOnTheScreen();
  });
});

describe('adding a person', () => {
  it('saves the department and employee number', async () => {
    const { user, device } = await createAccount('hr');
    await renderApp(device, '/person/new');
    await fillPersonForm('Igor Sokolov', 'Neurology');
    await userEvent.paste(await screen.findByLabelText('Department'), 'Stroke unit');
    await userEvent.paste(screen.getByLabelText('Employee number'), '0042');

    await pressButton('Save');
    await screen.findByRole('tab', { name: 'Profile' });
    await waitUntilSynced(device);

    expect(await user.listRecords('people')).toContainEqual(
      expect.objectContaining({
        displayLabel: 'Igor Sokolov',
        department: 'Stroke unit',
        employeeNumber: '0042',
      }),
    );
  });

  it('adds one person after a double tap on Save', async () => {
    const { user, device } = await createAccount('hr');
    await renderApp(device, '/person/new');
    await fillPersonForm('Igor Sokolov', 'Neurology');
    const saveButton = await screen.findByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await screen.findByRole('tab', { name: 'Profile' });
    await waitUntilSynced(device);

    expect(await user.listRecords('people')).toHaveLength(2);
  });

  it.each(['0042', '42'])("rejects %s when another person's number is 0042", async (number) => {
    const { device } = await createAccount('hr', {
      displayLabel: 'Anna Petrova',
      employeeNumber: '0042',
    });
    await renderApp(device, '/person/new');
    await userEvent.paste(await screen.findByLabelText('Employee number'), number);

    await pressButton('Save');

    expect(await screen.findByText('Anna Petrova already has this number')).toBeOnTheScreen();
  });

  it('accepts the same number and name in a second specialty', async () => {
    const { device } = await createAccount('hr', {
      displayLabel: 'Anna Petrova',
      employeeNumber: '42',
    });
    await renderApp(device, '/person/new');
    await screen.findByLabelText('Employee number');
    fillFields({ 'Full name': 'Anna Petrova', 'Employee number': '42' });

    await pressButton('Save');
    await screen.findByText('Enter a date');

    expect(screen.queryByText('Anna Petrova already has this number')).toBeNull();
  });

  it('names the limit when HR has 200 people', async () => {
    const { user, device } = await createAccount('hr');
    await user.putRecords(
      'people',
      Array.from({ length: 199 }, () => buildPerson()),
    );

    await renderApp(device, '/person/new');

    expect(await screen.findByText('You have reached 200 profiles')).toBeOnTheScreen();
  });

  it('refuses a second person for a specialist', async () => {
    const { device } = await createAccount('specialist');

    await renderApp(device, '/person/new');

    expect(await screen.findByText('You already have a profile')).toBeOnTheScreen();
  });
});
