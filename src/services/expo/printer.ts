import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Printer } from '../output';
import { A4_PAGE_POINTS, androidPageLayout, iosPageLayout } from '../pageLayout';
import { applyTimeout } from '../timeout';

/** The print module's promise never settles if the web view's renderer dies. */
export const PRINT_TIMEOUT_MS = 90_000;

const { pageCss, margins } = Platform.OS === 'ios' ? iosPageLayout : androidPageLayout;

export const printer: Printer = {
  pageCss,
  async printToPdf(html) {
    // Without `textZoom`, Android scales the document's text by the phone's font size setting.
    const options = { html, ...A4_PAGE_POINTS, margins, textZoom: 100 };
    const { uri } = await applyTimeout(printToFileAsync(options), PRINT_TIMEOUT_MS);
    return { uri };
  },
};
