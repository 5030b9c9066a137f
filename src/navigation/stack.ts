import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootParamList } from './types';

export const Stack = createNativeStackNavigator<RootParamList>();

/** For a full screen that has a Close button instead of Back. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

/** For a route that renders a `Sheet` with `sharesParentModal` over the previous screen. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  animation: 'none',
  presentation: 'containedTransparentModal',
};
