import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/lib/i18n/createI18n';

import { Button } from './Button';
import { useOverlays } from './OverlayContext';
import { OverlayProvider } from './OverlayProvider';
import { Sheet } from './Sheet';
import { useConfirmation } from './useConfirmation';
import { useSheet } from './useSheet';
import { useToast } from './useToast';

const onResult = jest.fn();

function OverlayTriggers() {
  const sheet = useSheet();
  const secondSheet = useSheet();
  const { closeModals } = useOverlays();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const confirmation = { title: 'Delete?', message: 'This is final.', confirmLabel: 'Confirm' };
  const toast = { message: 'Removed', action: { label: 'Undo', onPress: onResult } };

  function replaceSheet() {
    sheet.close();
    secondSheet.open();
  }

  return (
    <>
      <Button label="Open sheet" onPress={sheet.open} />
      <Button label="Show toast" onPress={() => showToast(toast)} />
      <Button label="Close modals" onPress={closeModals} />
      <Sheet {...sheet.props} title="Options">
        <Button label="Delete" onPress={() => requestConfirmation(confirmation).then(onResult)} />
        <Button label="Open second sheet" onPress={secondSheet.open} />
        <Button label="Replace sheet" onPress={replaceSheet} />
      </Sheet>
      <Sheet {...secondSheet.props} title="Details">
        <Button label="Done" onPress={secondSheet.close} />
      </Sheet>
    </>
  );
}

async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
}

// Android calls the most recently added listener first.
async function pressHardwareBack() {
  const listener = jest.mocked(BackHandler.addEventListener).mock.lastCall?.[1];

  await act(async () => listener?.({ type: 'hardwareBackPress', timeStamp: 0 }));
}

beforeEach(() => {
  onResult.mockClear();
  jest.spyOn(BackHandler, 'addEventListener');

  render(
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <I18nextProvider i18n={createI18n('en')}>
          <OverlayProvider>
            <OverlayTriggers />
          </OverlayProvider>
        </I18nextProvider>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>,
  );
});

it('hides the screen from screen readers while a sheet is open', async () => {
  await pressButton('Open sheet');

  expect(screen.queryByRole('button', { name: 'Open sheet' })).not.toBeOnTheScreen();
});

it('closes a sheet on hardware back', async () => {
  await pressButton('Open sheet');

  await pressHardwareBack();

  expect(screen.queryByText('Options')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open sheet' })).toBeOnTheScreen();
});

it('hides a sheet from screen readers while another covers it', async () => {
  await pressButton('Open sheet');

  await pressButton('Open second sheet');

  expect(screen.getByText('Details')).toBeOnTheScreen();
  expect(screen.queryByText('Options')).not.toBeOnTheScreen();
});

it('exposes a sheet again when the one that covered it closes', async () => {
  await pressButton('Open sheet');
  await pressButton('Open second sheet');

  await pressButton('Done');

  expect(screen.getByText('Options')).toBeOnTheScreen();
});

it('closes a sheet that replaced another on hardware back', async () => {
  await pressButton('Open sheet');
  await pressButton('Replace sheet');
  await waitFor(
    () =>
      expect(screen.queryByText('Options', { includeHiddenElements: true })).not.toBeOnTheScreen(),
    { timeout: 30_000 },
  );

  await pressHardwareBack();

  expect(screen.queryByText('Details')).not.toBeOnTheScreen();
});

it.each([
  ['Confirm', true],
  ['Cancel', false],
])('resolves a confirmation answered with %s to %s', async (buttonName, expected) => {
  await pressButton('Open sheet');
  await pressButton('Delete');

  await pressButton(buttonName);

  expect(onResult).toHaveBeenCalledWith(expected);
});

it('cancels only the confirmation above a sheet on hardware back', async () => {
  await pressButton('Open sheet');
  await pressButton('Delete');

  await pressHardwareBack();

  expect(onResult).toHaveBeenCalledWith(false);
  expect(screen.getByText('Options')).toBeOnTheScreen();
});

it('cancels a confirmation and closes its sheet on closeModals', async () => {
  await pressButton('Open sheet');
  await pressButton('Delete');

  await userEvent.press(screen.getByText('Close modals', { includeHiddenElements: true }));

  expect(onResult).toHaveBeenCalledWith(false);
  expect(screen.getByRole('button', { name: 'Open sheet' })).toBeOnTheScreen();
});

it('announces a toast', async () => {
  await pressButton('Show toast');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Removed');
});

it("runs a toast's action and dismisses the toast", async () => {
  await pressButton('Show toast');

  await pressButton('Undo');

  expect(onResult).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).not.toBeOnTheScreen();
});
