import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { LoadingView } from '../../components/LoadingView';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTask } from '../../components/useTask';
import { includesBrand, listQuotedBrands } from '../../domain/quote/variants';
import { useStores } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { usePriceList } from './useVariant';

interface AddBrandSheetProps {
  onAdded: (variantId: string) => void;
  onClose: () => void;
}

export function AddBrandSheet({ onAdded, onClose }: AddBrandSheetProps): ReactElement {
  const visit = useVisit((current) => current);
  const { quotes, visits } = useStores();
  const { isRunning, errorMessage, runTask } = useTask();
  const quotedBrands = listQuotedBrands(visit);
  const brands = (usePriceList()?.brands ?? []).filter((brand) => !includesBrand(quotedBrands, brand));

  const handleAdd = (brand: string): void =>
    runTask(async () => {
      await quotes.addVariants(visit.id, [brand]);
      const variant = visits
        .getState()
        .getVisit(visit.id)
        .variants.find((added) => added.brand === brand);
      if (variant) onAdded(variant.id);
      onClose();
    });

  function renderBrands(): ReactElement {
    if (isRunning) return <LoadingView label="Pricing the survey" />;
    if (brands.length === 0) return <Text>Every brand in your price list already has a quote.</Text>;
    return (
      <RowGroup>
        {brands.map((brand) => (
          <ListRow
            key={brand}
            title={brand}
            accessory={<Icon name="add" />}
            onPress={() => handleAdd(brand)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Sheet title="Add a brand" subtitle="Priced from the same survey" onClose={onClose}>
      {errorMessage && <Banner tone="red" title="The brand was not added" message={errorMessage} />}
      {renderBrands()}
    </Sheet>
  );
}
