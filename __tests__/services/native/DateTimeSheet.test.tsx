import DateTimePicker from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import DateTimeSheet from '../../../src/services/native/components/DateTimeSheet';
import type { DateTimePickerProps } from '../../../src/services/nativeComponents';
import { lightTheme } from '../../../src/theme';
import { advanceTime } from '../../support/renderApp';
import { createTestStore } from '../../support/store';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

async function renderSheet(props: Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate'>) {
  const { store } = await createTestStore();
  const onConfirm = jest.fn();
  render(
    <Provider store={store}>
      <ThemeProvider theme={lightTheme}>
        <NavigationContainer>
          <DateTimeSheet title="Start" onConfirm={onConfirm} onCancel={jest.fn()} {...props} />
        </NavigationContainer>
      </ThemeProvider>
    </Provider>,
  );
  await advanceTime();
  return { onConfirm, picker: screen.UNSAFE_getByType(DateTimePicker), user: userEvent.setup() };
}

it('confirms only the last selected time', async () => {
  const { onConfirm, picker, user } = await renderSheet({ mode: 'time', value: '09:30' });

  fireEvent(picker, 'valueChange', {}, new Date(2001, 0, 10, 10, 0));
  fireEvent(picker, 'valueChange', {}, new Date(2001, 0, 10, 17, 5));
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['17:05']]);
});

it('confirms the minimum date in place of an earlier value', async () => {
  const { onConfirm, user } = await renderSheet({
    mode: 'date',
    value: '2027-01-05',
    minimumDate: '2027-01-12',
  });

  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-12');
});
