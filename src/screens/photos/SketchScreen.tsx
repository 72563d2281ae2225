import { type ReactElement, useState } from 'react';

import { GridLayer } from '../../components/canvas/ShapeLayer';
import { findById } from '../../domain/collections';
import { sketchSize } from '../../domain/media/sketch';
import type { ScreenProps } from '../../navigation/routes';
import { useServices, useStores } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { sketchTools } from './canvasTools';
import { getMarkDraftKey, noMarks } from './markDrafts';
import { MarkEditor } from './MarkEditor';

export function SketchScreen({ navigation, route }: ScreenProps<'Sketch'>): ReactElement {
  const { visitId, drawingId: openedDrawingId } = route.params;
  const { createId } = useServices();
  const { saveDrawingMarks } = useStores().photos.getState();
  const [drawingId] = useState(() => openedDrawingId ?? createId());
  const canvas = useVisit((visit) => findById(visit.drawings, drawingId)) ?? {
    ...sketchSize,
    marks: noMarks,
  };

  function handleDone(): void {
    if (openedDrawingId) navigation.goBack();
    else navigation.replace('DrawingViewer', { visitId, drawingId });
  }

  return (
    <MarkEditor
      title="Sketch"
      canvasLabel="Sketch sheet"
      canvas={canvas}
      draftKey={getMarkDraftKey(visitId, openedDrawingId)}
      tools={sketchTools}
      initialTool="rectangle"
      initialColor="navy"
      needsMarks
      onSave={(marks, view) => saveDrawingMarks(visitId, drawingId, marks, view)}
      onDone={handleDone}
    >
      <GridLayer width={canvas.width} height={canvas.height} />
    </MarkEditor>
  );
}
