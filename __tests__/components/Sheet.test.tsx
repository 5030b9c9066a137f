import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { Sheet, Text } from '../../src/components/ui';
import { lightTheme } from '../../src/theme';
import { advanceTime } from '../support/renderApp';
import { createTestStore } from '../support/store';

const Stack = createNativeStackNavigator();

async function renderSheet({ hasUnsavedChanges = false } = {}) {
  const { store } = await createTestStore();
  const onClose = jest.fn();
  render(
    <Provider store={store}>
      <ThemeProvider theme={lightTheme}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Host">
              {() => (
                <Sheet title="Rename" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
                  <Text>Content</Text>
                </Sheet>
              )}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </ThemeProvider>
    </Provider>,
  );
  await advanceTime();
  return { onClose, user: userEvent.setup() };
}

it('closes on Android Back', async () => {
  const { onClose } = await renderSheet();

  fireEvent(screen.getByText('Content'), 'requestClose');
  await advanceTime();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('asks before closing with unsaved changes', async () => {
  const { onClose, user } = await renderSheet({ hasUnsavedChanges: true });

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await advanceTime();

  expect(screen.getByText('Discard your changes?')).toBeVisible();
  expect(onClose).not.toHaveBeenCalled();
});

it('closes when the user discards the changes', async () => {
  const { onClose, user } = await renderSheet({ hasUnsavedChanges: true });
  await user.press(screen.getByRole('button', { name: 'Close' }));

  await user.press(screen.getByRole('button', { name: 'Discard' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('presents its confirmation as a second modal only on Android', async () => {
  const { user } = await renderSheet({ hasUnsavedChanges: true });

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 2 : 1);
});
