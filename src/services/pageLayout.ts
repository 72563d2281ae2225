/** A4 in points. The print module takes integers, and its default page is US Letter. */
export const A4_PAGE_POINTS = { width: 595, height: 842 };

const MARGIN_POINTS = 40;

export interface PageLayout {
  pageCss: string;
  /** The print module's `margins` option. */
  margins?: { top: number; right: number; bottom: number; left: number };
}

/** iOS takes page margins from the print options. A CSS margin would be added to them. */
export const iosPageLayout: PageLayout = {
  pageCss: '',
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
};

/** Android prints through Chromium, which takes page margins from CSS only. */
export const androidPageLayout: PageLayout = {
  pageCss: `@page { size: A4; margin: ${MARGIN_POINTS}pt; }`,
};
