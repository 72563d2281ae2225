import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { OptionCard } from '../../../components/OptionCard';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { theme } from '../../../constants/theme';
import { formatDecimal } from '../../../domain/format';
import { type DecimalMark, listReadings } from '../../../domain/prices/import/numberFormat';
import type { ImportSource, PriceImportState } from '../../../store/priceImport';
import { StepLayout } from './StepLayout';

interface NumberFormatStepProps {
  state: PriceImportState;
  source: ImportSource;
  sample: string;
  line: number;
}

export function NumberFormatStep({ state, source, sample, line }: NumberFormatStepProps): ReactElement {
  const [chosenMark, setChosenMark] = useState<DecimalMark | null>(null);
  const continueButton = (
    <Button
      variant="action"
      label="Continue"
      isDisabled={chosenMark === null}
      onPress={() => chosenMark && void state.chooseDecimalMark(source, chosenMark)}
    />
  );
  return (
    <StepLayout
      title="How are numbers written?"
      fileName={source.fileName}
      errorMessage={state.errorMessage}
      buttons={continueButton}
    >
      <SummaryCard label={`On line ${line} of your file`} value={sample} />
      <Text color="secondaryText">
        This can be read in two ways, and nothing else in the file settles it. Your answer applies to every
        number like it.
      </Text>
      <View role="radiogroup" aria-label="Number format" style={styles.options}>
        {listReadings(sample).map(({ decimalMark, valueMilli }) => (
          <OptionCard
            key={decimalMark}
            title={sample.includes(decimalMark) ? 'It marks decimals' : 'It separates thousands'}
            detail={
              sample.includes(decimalMark)
                ? 'The number is under a thousand'
                : 'The number is a thousand or more'
            }
            value={formatDecimal(valueMilli, 3, 2)}
            isSelected={decimalMark === chosenMark}
            onPress={() => setChosenMark(decimalMark)}
          />
        ))}
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  options: { gap: theme.spacing.md },
});
