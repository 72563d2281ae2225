import type { Shape } from '../../domain/media/shapes';
import { serializeShapes } from '../../domain/media/svg';
import type { CanvasSize } from '../../domain/media/types';
import { html, trustMarkup, type Html } from '../html';

/** Vector marks, centred in their box like an image. The inner `<svg>` clips them to the canvas. */
export function renderCanvas({ width, height }: CanvasSize, shapes: readonly Shape[], label: string): Html {
  return html`<svg viewBox="0 0 ${width} ${height}" role="img" aria-label="${label}">
    <svg width="${width}" height="${height}">${trustMarkup(serializeShapes(shapes))}</svg>
  </svg>`;
}
