import { renderScreen } from '@test/render';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';
import { DeviceEventEmitter, Modal, Platform, ScrollView, TextInput } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { BottomInsetHandled, RememberWindowInsets } from './insets';
import { Field } from './field';
import { Screen } from './screen';
import { Sheet } from './sheet';
import { Text } from './text';
import { useToast } from './toast';

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function Sharing() {
  const toast = useToast();
  const [open, setOpen] = useState(true);
  return (
    <Sheet open={open} title="Share" onClose={() => setOpen(false)}>
      <Button label="Copy" onPress={() => toast('Copied')} />
    </Sheet>
  );
}

test('a toast is drawn over an open sheet, and outlasts it', async () => {
  await renderScreen(<Sharing />);
  press('Copy');
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Copied')).toBeOnTheScreen();
  expect(screen.getAllByText('Copied')).toHaveLength(1);
  press('Close');
  expect(screen.queryByText('Share')).toBeNull();
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('a toast that ends with an initial has one full stop', async () => {
  function Blocker() {
    const toast = useToast();
    return <Button label="Block" onPress={() => toast('You have blocked Awa D..')} />;
  }
  await renderScreen(<Blocker />);
  fireEvent.press(screen.getByText('Block'));
  expect(await screen.findByText('You have blocked Awa D.')).toBeVisible();
});

test('a toast gives way to a sheet opened after it', async () => {
  function Page() {
    const toast = useToast();
    const [isSharing, setSharing] = useState(false);
    return (
      <>
        <Button label="Save" onPress={() => toast('Saved')} />
        <Button label="Open" onPress={() => setSharing(true)} />
        {isSharing && <Sharing />}
      </>
    );
  }
  await renderScreen(<Page />);
  press('Save');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  press('Open');
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a sheet steps aside for a screen that a push opens, and is there on the way back', async () => {
  await renderScreen(<Sharing />);
  act(() => router.push('/inbox'));
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  act(() => router.back());
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});

function Nested() {
  const [depth, setDepth] = useState(1);
  const [name, setName] = useState('');
  return (
    <Sheet open={depth > 0} title="First" onClose={() => setDepth(0)}>
      <Button label="Name it" onPress={() => setDepth(2)} />
      <Sheet open={depth > 1} title="Second" onClose={() => setDepth(1)}>
        <Field label="Name" value={name} onChangeText={setName} />
        <Button label={`Save ${name}`} onPress={() => setDepth(0)} />
      </Sheet>
    </Sheet>
  );
}

test('on iOS two sheets share one system modal, so that both can close at once', async () => {
  await renderScreen(<Nested />);
  press('Name it');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  const field = screen.getByLabelText('Name');
  fireEvent.changeText(field, 'Awa');
  expect(screen.getByLabelText('Name')).toBe(field);
  press('Save Awa');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a sheet opened from a tab keeps clear of the home bar, since it covers the tab bar', async () => {
  const Room = () => <Text>{`${useSafeAreaInsets().bottom} below`}</Text>;
  await renderScreen(
    <SafeAreaInsetsContext value={{ top: 59, right: 0, bottom: 34, left: 0 }}>
      <RememberWindowInsets>
        <BottomInsetHandled>
          <Sheet open title="Filters" onClose={jest.fn()}>
            <Room />
          </Sheet>
        </BottomInsetHandled>
      </RememberWindowInsets>
    </SafeAreaInsetsContext>,
  );
  expect(screen.getByText('34 below')).toBeOnTheScreen();
});

test('when the keyboard shrinks a sheet, the focused field is scrolled into view', async () => {
  const field = {
    measureLayout: (_within: unknown, answer: (...box: number[]) => void) =>
      answer(0, 400, 300, 44),
  };
  const focus = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
  await renderScreen(<Sharing />);
  focus.mockReturnValue(field as never);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const { scrollTo } = scroller.instance as { scrollTo: jest.Mock };
  const shrinkTo = (height: number) =>
    fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });

  shrinkTo(500);
  expect(scrollTo).not.toHaveBeenCalled();
  shrinkTo(200);
  expect(scrollTo).toHaveBeenCalledWith({ y: 268, animated: false });
  focus.mockRestore();
});

test('Android’s back button does what the screen’s own does', async () => {
  const stepBack = jest.fn();
  await renderScreen(
    <Screen title="Your code" back={stepBack}>
      {null}
    </Screen>,
  );
  act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
  expect(stepBack).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
