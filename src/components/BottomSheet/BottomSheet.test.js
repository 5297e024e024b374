import {NavigationRouteContext, useRoute} from '@react-navigation/native';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {BackHandler, Platform, Text} from 'react-native';

import {renderWithTheme} from '../../../test/support/renderWithTheme';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog';
import {BottomSheet} from './BottomSheet';

const INCLUDING_HIDDEN = {includeHiddenElements: true};

function SheetScreen({
  text = 'Sheet content',
  isDialogVisible = false,
  ...sheetProps
}) {
  return (
    <>
      <Text>Screen content</Text>
      <BottomSheet title="Stop" {...sheetProps}>
        <Text>{text}</Text>
      </BottomSheet>
      <ConfirmationDialog
        isVisible={isDialogVisible}
        title="Sure?"
        confirmLabel="Yes"
        onConfirm={jest.fn()}
      />
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

test('does not mount its children while hidden', () => {
  renderWithTheme(<SheetScreen isVisible={false} />);
  expect(screen.queryByText('Sheet content', INCLUDING_HIDDEN)).toBeNull();
});

test('hides the screen behind it from screen readers', () => {
  renderWithTheme(<SheetScreen isVisible />);
  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByText('Screen content')).toBeNull();
});

test('is hidden from screen readers while a dialog covers it', () => {
  renderWithTheme(<SheetScreen isVisible />);
  screen.rerender(<SheetScreen isVisible isDialogVisible />);
  expect(screen.getByRole('button', {name: 'Yes'})).toBeOnTheScreen();
  expect(screen.queryByText('Sheet content')).toBeNull();
});

test('is dismissed by its close button', () => {
  const onDismiss = jest.fn();
  renderWithTheme(<SheetScreen isVisible onDismiss={onDismiss} />);
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('takes the Android back action away from the screen', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onDismiss = jest.fn();
  renderWithTheme(<SheetScreen isVisible onDismiss={onDismiss} />);
  const [, handleBackPress] = addListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('keeps its last content until it has closed', async () => {
  renderWithTheme(<SheetScreen isVisible />);
  screen.rerender(<SheetScreen isVisible={false} text="" />);
  expect(screen.getByText('Sheet content', INCLUDING_HIDDEN)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByText('Sheet content', INCLUDING_HIDDEN)).toBeNull(),
  );
});

test("gives its children the screen's route and form", () => {
  function ContextValues() {
    return <Text>{`${useRoute().name} ${useWatch({name: 'note'})}`}</Text>;
  }
  function FormScreen() {
    const form = useForm({defaultValues: {note: 'Side door'}});
    return (
      <NavigationRouteContext value={{name: 'RouteView'}}>
        <FormProvider {...form}>
          <BottomSheet isVisible>
            <ContextValues />
          </BottomSheet>
        </FormProvider>
      </NavigationRouteContext>
    );
  }
  renderWithTheme(<FormScreen />);
  expect(screen.getByText('RouteView Side door')).toBeOnTheScreen();
});
