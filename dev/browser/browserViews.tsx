import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import type { DatePickerProps, HtmlPreviewProps, NativeViews } from '../../src/services/views';

/** The viewport width that the documents declare. A phone's web view scales it to fit. */
const DOCUMENT_WIDTH_PX = 794;

function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const scale = layout?.width ? layout.width / DOCUMENT_WIDTH_PX : 1;
  const size = { width: DOCUMENT_WIDTH_PX, height: (layout?.height ?? 0) / scale };
  return (
    <View style={styles.preview} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <iframe
        title={accessibilityLabel}
        srcDoc={html}
        sandbox="allow-same-origin"
        style={{ ...frameStyle, ...size, transform: `scale(${scale})` }}
      />
    </View>
  );
}

function DatePicker({ value, onChange, onDismiss }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Choose a date"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
      style={dateInputStyle}
    />
  );
}

export const browserViews: NativeViews = { HtmlPreview, DatePicker };

const frameStyle: CSSProperties = { position: 'absolute', border: 0, transformOrigin: 'top left' };
const dateInputStyle: CSSProperties = {
  height: 46,
  padding: '0 12px',
  border: '1px solid #7C8AA0',
  borderRadius: 12,
  font: '16px Roboto, system-ui, sans-serif',
};
const styles = StyleSheet.create({ preview: { flex: 1, overflow: 'hidden' } });
