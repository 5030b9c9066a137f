import type { ComponentType } from 'react';

/** Fills its parent with the provider's consent page. */
export interface OAuthViewProps {
  authorizationUrl: string;
  /** Navigation to a URL with this prefix is not loaded but passed to `onReturn`. */
  returnUrl: string;
  onReturn: (url: string) => void;
  onError: () => void;
}

/** Renders sanitised mail at the height of its content and runs none of its scripts. */
export interface HtmlMessageViewProps {
  html: string;
  allowsRemoteImages: boolean;
  onOpenLink: (url: string) => void;
}

export const PICKER_VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Open while mounted. Its values have no time zone and follow `PICKER_VALUE_PATTERNS`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  /** The earliest selectable date, as `yyyy-MM-dd`. */
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface NativeComponents {
  OAuthView: ComponentType<OAuthViewProps>;
  HtmlMessageView: ComponentType<HtmlMessageViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
