import type { Diagram, DiagramShape, DiagramTone } from '../../domain/diagram/types';
import { html, type Html } from '../html';
import { neutralColors, type Palette } from '../palette';

function renderShape(shape: DiagramShape, colors: Record<DiagramTone, string>): Html {
  switch (shape.kind) {
    case 'rectangle':
      return html`<rect
        x="${shape.x}"
        y="${shape.y}"
        width="${shape.width}"
        height="${shape.height}"
        rx="${shape.radius}"
        fill="${colors[shape.fill]}"
      />`;
    case 'path':
      return html`<path
        d="${shape.d}"
        fill="none"
        stroke="${colors[shape.stroke]}"
        stroke-width="${shape.strokeWidth}"
        stroke-linejoin="round"
      />`;
    case 'text':
      return html`<text
        x="${shape.x}"
        y="${shape.y}"
        font-size="${shape.fontSize}"
        font-weight="${shape.fontWeight}"
        text-anchor="${shape.anchor}"
        fill="${colors[shape.fill]}"
        >${shape.text}</text
      >`;
  }
}

/** One `<svg>` per section, so that a page can break between any two. */
export function renderDiagram(diagram: Diagram, palette: Palette): Html {
  const colors = { ...neutralColors, pipe: palette.accentText };
  const sections = diagram.sections.map(
    ({ height, shapes }) =>
      html`<svg viewBox="0 0 ${diagram.width} ${height}">
        ${shapes.map((shape) => renderShape(shape, colors))}
      </svg>`,
  );
  return html`<div class="diagram" role="img" aria-label="${diagram.description}">${sections}</div>`;
}
