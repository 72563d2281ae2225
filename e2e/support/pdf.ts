import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Browser } from '@playwright/test';
import { extractText, renderPageAsImage } from 'unpdf';

const RENDER_SCALE = 1.5;
/** Per channel. JPEG compression and antialiasing shift colours. */
const COLOR_TOLERANCE = 24;

// PDF.js needs this method to load fonts, and Node 20 lacks it.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (this: ArrayBuffer, byteCount = this.byteLength) {
  const bytes = new Uint8Array(byteCount);
  bytes.set(new Uint8Array(this).subarray(0, byteCount));
  return bytes.buffer;
};

export interface RenderedPdf {
  bytes: Uint8Array;
  pageCount: number;
  /** With every run of white space replaced by one space. */
  pageTexts: string[];
  text: string;
  /** Resolves to a PNG. */
  renderPage(pageIndex: number): Promise<Buffer>;
  /** Counts the pixels of all pages that are close to `hexColor`, given as `#RRGGBB`. */
  countPixels(hexColor: string): Promise<number>;
}

async function printHtml(browser: Browser, html: string): Promise<Uint8Array> {
  // A phone prints offline and without scripts.
  const page = await browser.newPage({ offline: true, javaScriptEnabled: false, isMobile: false });
  try {
    await page.setContent(html);
    return new Uint8Array(await page.pdf({ format: 'A4', preferCSSPageSize: true }));
  } finally {
    await page.close();
  }
}

async function countMatchingPixels(png: Buffer, hexColor: string): Promise<number> {
  const image = await loadImage(png);
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, image.width, image.height);
  const channels = [...Buffer.from(hexColor.slice(1), 'hex')];
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const isMatch = channels.every(
      (value, index) => Math.abs(data[offset + index]! - value) <= COLOR_TOLERANCE,
    );
    if (isMatch) pixelCount += 1;
  }
  return pixelCount;
}

/** Prints `html` to an A4 PDF with Chromium, the engine that Android prints with. */
export async function renderPdf(browser: Browser, html: string): Promise<RenderedPdf> {
  const bytes = await printHtml(browser, html);
  // PDF.js takes ownership of the buffer, so each call gets a copy.
  const { text: rawPageTexts } = await extractText(bytes.slice());
  const pageTexts = rawPageTexts.map((pageText) => pageText.replace(/\s+/g, ' ').trim());

  async function renderPage(pageIndex: number): Promise<Buffer> {
    const options = { scale: RENDER_SCALE, canvasImport: () => import('@napi-rs/canvas') };
    return Buffer.from(await renderPageAsImage(bytes.slice(), pageIndex + 1, options));
  }

  return {
    bytes,
    pageCount: pageTexts.length,
    pageTexts,
    text: pageTexts.join(' '),
    renderPage,
    async countPixels(hexColor) {
      let pixelCount = 0;
      for (const pageIndex of pageTexts.keys()) {
        pixelCount += await countMatchingPixels(await renderPage(pageIndex), hexColor);
      }
      return pixelCount;
    },
  };
}
