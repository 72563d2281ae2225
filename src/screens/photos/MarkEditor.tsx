import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DrawingCanvas } from '../../components/canvas/DrawingCanvas';
import { useMarkDraft } from '../../components/canvas/useMarkDraft';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Text } from '../../components/Text';
import { useTask } from '../../components/useTask';
import { theme } from '../../constants/theme';
import { type CanvasTool, setLabelText, type TextMark } from '../../domain/media/gesture';
import { type MarkColorName, markColors } from '../../domain/media/markStyle';
import type { Mark, MarkedCanvas } from '../../domain/media/types';
import { useFeedback, useServices } from '../../store/context';
import { toolDescriptions } from './canvasTools';
import { LabelSheet } from './LabelSheet';
import { MarkColorPicker } from './MarkColorPicker';
import { ToolPicker } from './ToolPicker';

interface MarkEditorProps {
  title: string;
  canvasLabel: string;
  /** With its saved marks. */
  canvas: MarkedCanvas;
  draftKey: string;
  tools: CanvasTool[];
  initialTool: CanvasTool;
  initialColor: MarkColorName;
  /** Disables saving while the canvas is empty. */
  needsMarks?: boolean;
  /** Resolves to whether the marks were saved. `view` shows them over the background. */
  onSave: (marks: Mark[], view: View | null) => Promise<boolean>;
  /** Leaves the screen after a save. */
  onDone: () => void;
  /** The background. */
  children: ReactNode;
}

/** The screen that the annotator and the sketch share. */
export function MarkEditor(props: MarkEditorProps): ReactElement {
  const { title, canvasLabel, canvas, draftKey, tools, needsMarks, onSave, onDone, children } = props;
  const navigation = useNavigation();
  const { createId } = useServices();
  const { confirm } = useFeedback();
  const draft = useMarkDraft(draftKey, canvas.marks);
  const { isRunning: isSaving, runTask } = useTask();
  const [tool, setTool] = useState(props.initialTool);
  const [colorName, setColorName] = useState(props.initialColor);
  const [editedLabel, setEditedLabel] = useState<TextMark | null>(null);
  const surfaceRef = useRef<View>(null);
  const isSavedRef = useRef(false);

  async function confirmLeave(action: NavigationAction): Promise<void> {
    const mayLeave =
      isSavedRef.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you have drawn since the last save will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep drawing',
        isDestructive: true,
      }));
    if (!mayLeave) return;
    draft.clearDraft();
    navigation.dispatch(action);
  }
  usePreventRemove(draft.hasChanges, ({ data }) => void confirmLeave(data.action));

  /** A failed save shows in the screen's banner, and the draft stays. */
  async function saveMarks(): Promise<void> {
    isSavedRef.current = await onSave(draft.marks, surfaceRef.current);
    if (!isSavedRef.current) return;
    draft.clearDraft();
    if (navigation.isFocused()) onDone();
  }

  function rewordLabel(label: TextMark, text: string): Mark[] {
    return text.trim() === label.text
      ? draft.marks
      : setLabelText({ ...canvas, marks: draft.marks }, label, text);
  }

  function handleLabelSubmit(label: TextMark, text: string): void {
    setEditedLabel(null);
    const marks = rewordLabel(label, text);
    if (marks !== draft.marks) draft.changeMarks(marks);
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader title={title} leading="close">
          <IconButton icon="undo" label="Undo" isDisabled={!draft.canUndo || isSaving} onPress={draft.undo} />
          <IconButton icon="redo" label="Redo" isDisabled={!draft.canRedo || isSaving} onPress={draft.redo} />
          <Button
            label="Save"
            variant="action"
            isDisabled={isSaving || (needsMarks && draft.marks.length === 0)}
            style={styles.save}
            onPress={() => runTask(saveMarks)}
          />
        </ScreenHeader>
      }
      footer={
        <>
          <MarkColorPicker value={colorName} onChange={setColorName} />
          <ToolPicker tools={tools} value={tool} onChange={setTool} />
        </>
      }
    >
      <View style={[styles.stage, isSaving && styles.locked]}>
        <DrawingCanvas
          size={canvas}
          marks={draft.marks}
          tool={tool}
          color={markColors[colorName]}
          createId={createId}
          accessibilityLabel={canvasLabel}
          surfaceRef={surfaceRef}
          onChange={draft.changeMarks}
          onRequestText={setEditedLabel}
        >
          {children}
        </DrawingCanvas>
        <Text
          variant="caption"
          color="secondaryOnDark"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          aria-live="polite"
        >
          {isSaving ? 'Saving' : toolDescriptions[tool].hint}
        </Text>
      </View>
      {editedLabel && (
        <LabelSheet
          initialText={editedLabel.text}
          onChange={(text) => draft.storeDraft(rewordLabel(editedLabel, text))}
          onSubmit={(text) => handleLabelSubmit(editedLabel, text)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  save: {
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.md,
    marginRight: theme.spacing.xs,
  },
  stage: { flex: 1, padding: theme.spacing.sm, gap: theme.spacing.sm, backgroundColor: theme.colors.navy },
  locked: { pointerEvents: 'none' },
});
