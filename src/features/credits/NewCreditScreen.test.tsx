import { screen } from '@testing-library/react-native';

import { buildCourse, buildCreditEntry, buildPerson } from '@test/builders';
import { setUpFormTest } from '@test/formScreen';
import { renderApp, waitUntilSynced } from '@test/renderApp';
import { fillFields, pressButton } from '@test/screenSteps';
import { startFakeServer } from '@test/startFakeServer';
import { createTestDevice } from '@test/testDevice';

describe('a new entry', () => {
  it('names every missing value', async () => {
    const { openForm } = await setUpFormTest();
    await openForm('/credit/new');

    await pressButton('Save');

    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
    expect(screen.getByText('Enter 1 to 50')).toBeOnTheScreen();
  });

  it('says that a date outside every cycle does not count', async () => {
    const { openForm } = await setUpFormTest();
    await openForm('/credit/new');

    fillFields({ 'Completed on': '15.03.2001' });

    expect(await screen.findByText(/outside every cycle/)).toBeOnTheScreen();
  });

  it('shows the range error for over 50 points', async () => {
    const { openForm } = await setUpFormTest();
    await openForm('/credit/new');

    fillFields({ Title: 'Cardiology', Points: '144' });

    expect(await screen.findByText('Enter 1 to 50')).toBeOnTheScreen();
  });

  it('records over 50 points in parts', async () => {
    const { openForm, listSavedRecords } = await setUpFormTest();
    await openForm('/credit/new');

    fillFields({ Title: 'Cardiology', Points: '144' });
    await pressButton('Record as 50 + 50 + 44');

    expect(await listSavedRecords('credits', '144 points recorded')).toMatchObject([
      { title: 'Cardiology (1 of 3)', points: 50 },
      { title: 'Cardiology (2 of 3)', points: 50 },
      { title: 'Cardiology (3 of 3)', points: 44 },
    ]);
  });

  it("refuses a person's 2,001st entry", async () => {
    const { user, openForm } = await setUpFormTest();
    await user.putRecords(
      'credits',
      Array.from({ length: 2000 }, () => buildCreditEntry({ personId: user.person.id })),
    );
    await openForm('/credit/new');

    fillFields({ Title: 'Arrhythmia Day', Points: '6' });
    await pressButton('Save');

    expect(screen.getByText(/^A profile holds up to 2,000 records/)).toBeOnTheScreen();
    expect(screen.queryByText('6 points recorded')).toBeNull();
  });

  it('starts an empty form after "Save and add another"', async () => {
    const { openForm, listSavedRecords } = await setUpFormTest();
    await openForm('/credit/new');

    fillFields({ Title: ' Arrhythmia\nDay ', Points: '6', 'Completed on': '15.03.2024' });
    await pressButton('Save and add another');

    expect(await listSavedRecords('credits', '6 points recorded')).toMatchObject([
      { title: 'Arrhythmia Day', points: 6, completedOn: '2024-03-15' },
    ]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Completed on')).toHaveDisplayValue('');
  });

  it('warns about a duplicate and still saves it', async () => {
    const { user, openForm, listSavedRecords } = await setUpFormTest();
    const entry = buildCreditEntry({ personId: user.person.id });
    await user.putRecords('credits', [entry]);
    await openForm('/credit/new');

    fillFields({ Title: entry.title, Points: '12' });
    await screen.findByText(/already exists/);
    await pressButton('Save');

    expect(await listSavedRecords('credits', '12 points recorded')).toHaveLength(2);
  });

  it('keeps typed values when a course is linked, and fills the rest', async () => {
    const { server, openForm, listSavedRecords } = await setUpFormTest();
    const [course] = await server.importCourses([buildCourse({ kind: 'event' })]);
    await openForm('/credit/new');

    fillFields({ Points: '7' });
    await pressButton('Course: Link a catalog course');
    await pressButton(/Clinical Electrocardiography/);
    await pressButton('Save');

    expect(await listSavedRecords('credits', '7 points recorded')).toMatchObject([
      { courseId: course.id, title: course.title, kind: 'event', provider: course.provider },
    ]);
  });

  it('blocks a course that is already recorded', async () => {
    const { server, user, openForm } = await setUpFormTest();
    const [course] = await server.importCourses([buildCourse()]);
    await user.putRecords('credits', [
      buildCreditEntry({ personId: user.person.id, courseId: course.id }),
    ]);
    await openForm(`/credit/new?courseId=${course.id}`);

    await pressButton('Save');

    expect(screen.getByText('Already recorded')).toBeOnTheScreen();
    expect(screen.queryByText('18 points recorded')).toBeNull();
  });

  it('stays open with its values when the device is full', async () => {
    const { device, openForm } = await setUpFormTest();
    await openForm('/credit/new');
    fillFields({ Title: 'Arrhythmia Day', Points: '6' });

    device.services.storage.capacityBytes = 0;
    await pressButton('Save');

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Arrhythmia Day');
  });

  it('belongs to the person it was opened for, not the active one', async () => {
    const server = await startFakeServer();
    const user = await server.createUser('hr');
    const person = buildPerson({ displayLabel: 'Igor Sokolov' });
    await user.putRecords('people', [buildPerson(), person]);
    const device = await createTestDevice(server, user);
    await renderApp(device, `/credit/new?personId=${person.id}`);
    await screen.findByText('For Igor Sokolov');

    fillFields({ Title: 'Arrhythmia Day', Points: '6' });
    await pressButton('Save');
    await screen.findByText('6 points recorded');
    await waitUntilSynced(device);

    expect(await user.listRecords('credits')).toMatchObject([{ personId: person.id }]);
  });
});
