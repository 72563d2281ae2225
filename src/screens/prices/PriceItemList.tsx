import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { LoadingView } from '../../components/LoadingView';
import { MessageView } from '../../components/MessageView';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { theme } from '../../constants/theme';
import { priceCategoryLabels, priceUnitLabels } from '../../domain/prices/labels';
import { priceCategories, type PriceCategory, type PriceItem } from '../../domain/prices/types';
import { RowList } from './RowList';
import { useItemPricing } from './useItemPricing';
import { useItemSearch } from './useItemSearch';

interface PriceItemListProps {
  onSelect: (item: PriceItem) => void;
  /** The categories that can be listed. Pass a constant. */
  categories?: readonly PriceCategory[];
  /** Adds cost and mark-up to the selling price. The customer must not see them. */
  showsCosts?: boolean;
  /** Shown above the search field, except during a search, when the results must clear the keyboard. */
  children?: ReactNode;
}

/** The searchable price list. It fills its parent, so use it in a `ScreenLayout` that does not scroll. */
export function PriceItemList({
  onSelect,
  categories = priceCategories,
  showsCosts,
  children,
}: PriceItemListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<PriceCategory | null>(null);
  const filter = useMemo(
    () => ({ searchText, categories: category ? [category] : categories }),
    [searchText, category, categories],
  );
  const { items, errorMessage, loadNextPage } = useItemSearch(filter);
  const getPricing = useItemPricing();

  const handleClear = (): void => {
    setSearchText('');
    setCategory(null);
  };

  const renderItem = (item: PriceItem): ReactElement => {
    const { cost, markup, sellingPrice } = getPricing(item);
    const detail = [item.sku, item.brand, item.unit !== 'each' && priceUnitLabels[item.unit]];
    return (
      <ListRow
        title={item.description}
        detail={detail.filter(Boolean).join(' · ')}
        value={sellingPrice}
        onPress={() => onSelect(item)}
      >
        {showsCosts && <Text variant="caption">{`Cost ${cost} + ${markup}`}</Text>}
      </ListRow>
    );
  };

  const header = (
    <>
      {searchText === '' && children}
      <SearchField label="Search by name, SKU or brand" value={searchText} onChange={setSearchText} />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Category"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        <Chip label="All" isSelected={category === null} onPress={() => setCategory(null)} />
        {categories.map((value) => (
          <Chip
            key={value}
            label={priceCategoryLabels[value]}
            isSelected={category === value}
            onPress={() => setCategory(value)}
          />
        ))}
      </ScrollView>
      {errorMessage && <Banner tone="red" title="The price list couldn’t be read" message={errorMessage} />}
    </>
  );
  const noResults = (
    <MessageView
      illustration="search"
      title="No matching items"
      message="Try other words or another category."
    >
      {(searchText !== '' || category !== null) && (
        <Button variant="outlined" label="Show all items" onPress={handleClear} />
      )}
    </MessageView>
  );

  return (
    <RowList
      rows={items ?? []}
      getKey={(item) => item.sku}
      renderRow={renderItem}
      header={header}
      emptyView={items ? noResults : <LoadingView label="Loading prices" />}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -theme.spacing.lg },
  chips: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
});
