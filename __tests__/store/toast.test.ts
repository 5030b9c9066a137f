import { showToast, toastActionPressed } from '../../src/store/toastSlice';
import { createTestStore } from '../support/store';

it('runs the action of a toast once when it is pressed twice', async () => {
  const { store } = await createTestStore();
  const onPress = jest.fn();
  store.dispatch(showToast({ message: 'Archived', action: { label: 'Undo', onPress } }));

  store.dispatch(toastActionPressed());
  store.dispatch(toastActionPressed());

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('does not run the action of a replaced toast', async () => {
  const { store } = await createTestStore();
  const onPress = jest.fn();
  store.dispatch(showToast({ message: 'Archived', action: { label: 'Undo', onPress } }));
  store.dispatch(showToast({ message: 'Sending', action: { label: 'Undo', onPress: jest.fn() } }));

  store.dispatch(toastActionPressed());

  expect(onPress).not.toHaveBeenCalled();
});
