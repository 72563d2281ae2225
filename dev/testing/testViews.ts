import { createElement } from 'react';
import type { NativeViews } from '../../src/services/views';

/**
 * Host elements that expose their props, without importing React Native. Read
 * `getByTestId('html-preview').props.html`, and call `fireEvent(getByTestId('date-picker'), 'change', date)`.
 */
export const testViews: NativeViews = {
  HtmlPreview: (props) => createElement('HtmlPreview', { ...props, testID: 'html-preview' }),
  DatePicker: (props) => createElement('DatePicker', { ...props, testID: 'date-picker' }),
};
