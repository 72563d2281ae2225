import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipGroup';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { MAX_LABEL_LENGTH } from '../../domain/media/textLayout';

const suggestions = ['Indoor unit', 'Outdoor unit', 'Pipe route', 'Drill here', 'Drain'];

interface LabelSheetProps {
  initialText: string;
  onChange: (text: string) => void;
  /** Also called when the sheet is closed, so that typed text is never dropped. */
  onSubmit: (text: string) => void;
}

export function LabelSheet({ initialText, onChange, onSubmit }: LabelSheetProps): ReactElement {
  const [text, setText] = useState(initialText);
  const isNew = initialText === '';
  const handleSubmit = (): void => onSubmit(text);

  function handleChange(typed: string): void {
    setText(typed);
    onChange(typed);
  }

  return (
    <Sheet
      title={isNew ? 'Add text' : 'Edit text'}
      onClose={handleSubmit}
      footer={<Button label="Done" onPress={handleSubmit} />}
    >
      <TextField
        label="Wording"
        hint={isNew ? undefined : 'Clear it to remove the text'}
        value={text}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus
        returnKeyType="done"
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      {isNew && text === '' && (
        <ChipRow label="Suggestions">
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} role="button" label={suggestion} onPress={() => onSubmit(suggestion)} />
          ))}
        </ChipRow>
      )}
    </Sheet>
  );
}
