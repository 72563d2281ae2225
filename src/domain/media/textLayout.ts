import { getMarkMetrics } from './markStyle';
import { estimateTextWidth } from './shapes';
import type { CanvasSize } from './types';

export const MAX_LABEL_LENGTH = 80;
const MAX_LINE_LENGTH = 22;
const LINE_SPACING = 1.2;

interface TextLayout extends CanvasSize {
  lines: string[];
  fontSize: number;
  lineHeight: number;
}

/** Wraps `text` at spaces, and inside a word that is longer than a line. */
export function layOutText(text: string, size: CanvasSize): TextLayout {
  const linePattern = new RegExp(`\\S.{0,${MAX_LINE_LENGTH - 1}}(?=\\s|$)|\\S{${MAX_LINE_LENGTH}}`, 'gu');
  const lines = (text.match(linePattern) ?? []).map((line) => line.trim());
  const { fontSize } = getMarkMetrics(size);
  const lineHeight = fontSize * LINE_SPACING;
  return {
    lines,
    fontSize,
    lineHeight,
    width: Math.max(0, ...lines.map((line) => estimateTextWidth(line, fontSize))),
    height: lines.length * lineHeight,
  };
}
