import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { MessageView } from '../../components/MessageView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useTask } from '../../components/useTask';
import { theme } from '../../constants/theme';
import { formatCount } from '../../domain/format';
import { suggestBrands } from '../../domain/quote/variants';
import { useCompany, useIsReadOnly, useStores } from '../../store/context';
import { useVisitId } from '../../store/useVisit';

/** The Quote tab before it has a variant. The last quote's brands are already ticked. */
export function BrandPicker({ brands }: { brands: string[] }): ReactElement {
  const visitId = useVisitId();
  const { quotes } = useStores();
  const isReadOnly = useIsReadOnly();
  const rememberedBrands = useCompany((state) => state.preferences.brands);
  const [chosenBrands, setChosenBrands] = useState(() => suggestBrands(brands, rememberedBrands));
  const { isRunning, errorMessage, runTask } = useTask();
  const selectedBrands = chosenBrands.filter((brand) => brands.includes(brand));

  const handleToggle = (brand: string): void =>
    setChosenBrands(
      selectedBrands.includes(brand)
        ? selectedBrands.filter((other) => other !== brand)
        : [...selectedBrands, brand],
    );

  return (
    <ScreenLayout
      footer={
        <Button
          label={
            selectedBrands.length > 0
              ? `Price ${formatCount(selectedBrands.length, 'brand')}`
              : 'Choose a brand'
          }
          variant="action"
          isDisabled={isReadOnly || selectedBrands.length === 0}
          isBusy={isRunning}
          onPress={() => runTask(() => quotes.addVariants(visitId, selectedBrands))}
        />
      }
    >
      {errorMessage && <Banner tone="red" title="The quote was not priced" message={errorMessage} />}
      <MessageView
        illustration="split"
        title="Which brands?"
        message="Each brand gets its own quote, matched to this survey and checked against the maker’s limits."
      >
        <View role="group" aria-label="Brands" style={styles.brands}>
          {brands.map((brand) => (
            <Chip
              key={brand}
              role="checkbox"
              label={brand}
              isSelected={selectedBrands.includes(brand)}
              isDisabled={isReadOnly}
              onPress={() => handleToggle(brand)}
            />
          ))}
        </View>
      </MessageView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  brands: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: theme.spacing.sm },
});
