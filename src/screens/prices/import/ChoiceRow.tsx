import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { OptionCard } from '../../../components/OptionCard';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { theme } from '../../../constants/theme';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChoiceRowProps<Value> {
  title: string;
  /** The sheet's subtitle. */
  question: string;
  choices: Choice<Value>[];
  /** `undefined` until a choice is made. */
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Shown while `value` is `undefined`. */
  placeholder: string;
  error?: string;
}

/** A row that shows one choice and opens a sheet to change it. */
export function ChoiceRow<Value>({
  title,
  question,
  choices,
  value,
  onChange,
  placeholder,
  error,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = value === undefined ? undefined : choices.find((choice) => choice.value === value);

  const handleChoose = (choice: Choice<Value>): void => {
    setIsOpen(false);
    onChange(choice.value);
  };

  return (
    <>
      <ListRow
        icon={chosen ? 'check' : 'remove'}
        iconTone={chosen ? 'green' : error ? 'red' : 'neutral'}
        title={title}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="caption" color={error ? 'danger' : 'secondaryText'} numberOfLines={2}>
          {chosen ? [chosen.label, chosen.detail].filter(Boolean).join(': ') : (error ?? placeholder)}
        </Text>
      </ListRow>
      {isOpen && (
        <Sheet title={title} subtitle={question} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title} style={styles.choices}>
            {choices.map((choice, index) => (
              <OptionCard
                key={index}
                title={choice.label}
                detail={choice.detail}
                isSelected={choice === chosen}
                onPress={() => handleChoose(choice)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: theme.spacing.sm },
});
