import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { PriceCategory, PriceItem } from '../../domain/prices/types';
import type { ScreenProps } from '../../navigation/routes';
import { PriceItemList } from '../prices/PriceItemList';
import { usePriceList } from '../quote/useVariant';
import { ExtraMaterialSheet } from './ExtraMaterialSheet';

/** Equipment is left out: it belongs to one brand, and an extra material reaches every variant. */
const categories: PriceCategory[] = ['material', 'accessory', 'consumable', 'labour'];

export function AddMaterialScreen({ navigation }: ScreenProps<'AddMaterial'>): ReactElement {
  const hasPriceList = usePriceList() !== null;
  const [choice, setChoice] = useState<{ item?: PriceItem } | null>(null);

  function handleSaved(): void {
    setChoice(null);
    navigation.goBack();
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Extra material" subtitle="From your price list, or by hand" leading="close" />
      }
      footer={
        <Button label="Enter one by hand" variant="outlined" icon="edit" onPress={() => setChoice({})} />
      }
      isScrollable={!hasPriceList}
    >
      {hasPriceList ? (
        <PriceItemList categories={categories} onSelect={(item) => setChoice({ item })} />
      ) : (
        <MessageView
          illustration="prices"
          title="No price list yet"
          message="You can still enter a material and its cost by hand."
        />
      )}
      {choice && (
        <ExtraMaterialSheet item={choice.item} onSaved={handleSaved} onClose={() => setChoice(null)} />
      )}
    </ScreenLayout>
  );
}
