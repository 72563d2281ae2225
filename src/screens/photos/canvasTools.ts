import type { IconName } from '../../components/Icon';
import type { CanvasTool } from '../../domain/media/gesture';
import type { SketchSymbol } from '../../domain/media/types';

export type ToolDescription = { label: string; hint: string } & (
  { icon: IconName } | { symbol: SketchSymbol }
);

export const toolDescriptions: Record<CanvasTool, ToolDescription> = {
  pen: { label: 'Pen', icon: 'gesture', hint: 'Draw with your finger' },
  arrow: { label: 'Arrow', icon: 'north-east', hint: 'Drag towards what you are pointing at' },
  line: { label: 'Line', icon: 'horizontal-rule', hint: 'Drag to draw a wall or a pipe run' },
  rectangle: { label: 'Box', icon: 'crop-square', hint: 'Drag from corner to corner' },
  text: { label: 'Text', icon: 'title', hint: 'Tap to add or edit text. Drag text to move it' },
  indoor_unit: { label: 'Indoor', symbol: 'indoor_unit', hint: 'Tap where the indoor unit goes' },
  outdoor_unit: { label: 'Outdoor', symbol: 'outdoor_unit', hint: 'Tap where the outdoor unit goes' },
  isolator: { label: 'Isolator', symbol: 'isolator', hint: 'Tap where the isolator goes' },
  move: { label: 'Move', icon: 'open-with', hint: 'Drag any mark to move it' },
  erase: { label: 'Erase', icon: 'backspace', hint: 'Tap a mark to remove it' },
};

export const photoTools: CanvasTool[] = ['pen', 'arrow', 'text', 'move', 'erase'];

export const sketchTools: CanvasTool[] = [
  'rectangle',
  'line',
  'pen',
  'arrow',
  'text',
  'indoor_unit',
  'outdoor_unit',
  'isolator',
  'move',
  'erase',
];
