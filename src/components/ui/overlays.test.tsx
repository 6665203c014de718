import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/lib/i18n/createI18n';

import { Button } from './Button';
import { OverlayProvider } from './OverlayProvider';
import { Sheet } from './Sheet';
import { useConfirmation } from './useConfirmation';
import { useSheet } from './useSheet';
import { useToast } from './useToast';

const onResult = jest.fn();

function OverlayTriggers() {
  const sheet = useSheet();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const confirmation = { title: 'Delete?', message: 'This is final.', confirmLabel: 'Confirm' };
  const toast = { message: 'Removed', action: { label: 'Undo', onPress: onResult } };

  return (
    <>
      <Button label="Open sheet" onPress={sheet.open} />
      <Button label="Show toast" onPress={() => showToast(toast)} />
      <Sheet {...sheet.props} title="Options">
        <Button label="Delete" onPress={() => requestConfirmation(confirmation).then(onResult)} />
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
