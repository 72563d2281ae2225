import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { formatMoney } from '../../domain/format';
import type { EquipmentItem } from '../../domain/matching/types';
import type { PriceCatalog } from '../../domain/quote/priceCatalog';
import {
  calculateTotalMinor,
  chooseCandidate,
  describeNeed,
  evaluateCandidate,
  searchItems,
  type SwapCandidate,
  type SwapOptions,
} from '../../domain/quote/swapCandidates';
import type { QuoteVariant } from '../../domain/quote/types';
import type { Visit } from '../../domain/visit/types';
import { useIsReadOnly } from '../../store/context';
import { CandidateCard } from './CandidateCard';
import { LimitGauges } from './LimitGauges';
import { useEditVariant } from './useVariant';

const PAGE_SIZE = 5;
const SEARCHABLE_ITEM_COUNT = 2 * PAGE_SIZE;

interface SwapChoicesProps {
  visit: Visit;
  variant: QuoteVariant;
  catalog: PriceCatalog;
  options: SwapOptions;
}

export function SwapChoices({ visit, variant, catalog, options }: SwapChoicesProps): ReactElement {
  const navigation = useNavigation();
  const editVariant = useEditVariant(variant.id);
  const isReadOnly = useIsReadOnly();
  const { slot } = options;
  const [selectedItem, setSelectedItem] = useState(slot.match.item);
  const [query, setQuery] = useState('');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const items = searchItems(options.items, query);
  const evaluate = (item: EquipmentItem): SwapCandidate => evaluateCandidate(options, item, variant, catalog);
  const selected = selectedItem && evaluate(selectedItem);
  const title = `Choose the ${slot.indoorUnitId === null ? 'outdoor' : 'indoor'} unit`;
  const header = (
    <ScreenHeader title={title} subtitle={`${variant.brand} · ${describeNeed(slot)}`} leading="close" />
  );

  function handleChoose(): void {
    if (selected) editVariant((current) => chooseCandidate(current, options, selected));
    navigation.goBack();
  }

  if (options.items.length === 0) {
    return (
      <ScreenLayout header={header}>
        <MessageView
          illustration="split"
          title="Nothing to swap to"
          message={`Your price list has no ${variant.brand} unit of this type for this kind of system. Type a price on the line, or quote another brand.`}
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </MessageView>
      </ScreenLayout>
    );
  }

  const footer = (
    <>
      {selected && selectedItem !== slot.match.item && (
        <Text variant="caption" align="center">
          The quote’s total becomes{' '}
          {formatMoney(
            calculateTotalMinor(visit, chooseCandidate(variant, options, selected), catalog),
            variant.currency,
          )}
        </Text>
      )}
      <Button label="Use this unit" isDisabled={!selected || isReadOnly} onPress={handleChoose} />
    </>
  );
  return (
    <ScreenLayout header={header} footer={footer}>
      {options.items.length > SEARCHABLE_ITEM_COUNT && (
        <SearchField label="Search models" value={query} onChange={setQuery} />
      )}
      {items.length === 0 && <Text color="secondaryText">No model matches “{query}”.</Text>}
      <View role="radiogroup" aria-label={title} style={styles.candidates}>
        {items.slice(0, shownCount).map((item) => (
          <CandidateCard
            key={item.sku}
            candidate={evaluate(item)}
            options={options}
            currency={variant.currency}
            isSelected={item === selectedItem}
            onPress={() => setSelectedItem(item)}
          />
        ))}
      </View>
      {items.length > shownCount && (
        <Button
          label="Show more units"
          variant="plain"
          icon="expand-more"
          onPress={() => setShownCount(shownCount + 2 * PAGE_SIZE)}
        />
      )}
      {selected && (
        <Section title={`Checks with ${selected.item.sku}`}>
          <LimitGauges report={selected.report} />
        </Section>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  candidates: { gap: theme.spacing.md },
});
