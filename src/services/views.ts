import type { ComponentType } from 'react';

export interface HtmlPreviewProps {
  html: string;
  accessibilityLabel: string;
}

export interface DatePickerProps {
  /** `yyyy-MM-dd`. */
  value: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

/** Native views that have no browser version. */
export interface NativeViews {
  /** Fills its parent and shows `html` with JavaScript and navigation off. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  /** Mounted while a date is being chosen: a dialog on Android, an inline calendar elsewhere. */
  DatePicker: ComponentType<DatePickerProps>;
}
