import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { getQuotedVariant } from '../../domain/sales/quotation';
import { findById } from '../../domain/collections';
import { useIsReadOnly } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { AddSystemMessage } from '../survey/AddSystemMessage';
import { AddBrandSheet } from './AddBrandSheet';
import { BrandPicker } from './BrandPicker';
import { QuoteFooter } from './QuoteFooter';
import { usePriceList } from './useVariant';
import { VariantSwitcher } from './VariantSwitcher';
import { VariantView } from './VariantView';

function QuoteStart(): ReactElement {
  const navigation = useNavigation();
  const list = usePriceList();
  const hasSystems = useVisit((visit) => visit.systems.length > 0);
  const isReadOnly = useIsReadOnly();

  if (!list?.brands.length) {
    return (
      <ScreenLayout>
        <MessageView
          illustration="prices"
          title={list ? 'No equipment in your price list' : 'Import your price list'}
          message="A quote is priced from your own equipment, materials and labour. Import them once, as a CSV file."
        >
          <Button
            label="Import price list"
            variant="action"
            icon="upload-file"
            isDisabled={isReadOnly}
            onPress={() => navigation.navigate('PriceImport')}
          />
        </MessageView>
      </ScreenLayout>
    );
  }
  if (!hasSystems) {
    return (
      <AddSystemMessage
        illustration="split"
        title="Nothing to price yet"
        message="Add the rooms and a system, and the quote follows."
      />
    );
  }
  return <BrandPicker brands={list.brands} />;
}

export function QuoteTab(): ReactElement {
  const variants = useVisit((visit) => visit.variants);
  const [selectedId, setSelectedId] = useState('');
  const [isAddingBrand, setIsAddingBrand] = useState(false);
  const variant = findById(variants, selectedId) ?? getQuotedVariant(variants);
  // The default depends on completeness and the offer, so it is pinned before an edit can move it.
  if (variant && variant.id !== selectedId) setSelectedId(variant.id);
  if (!variant) return <QuoteStart />;

  return (
    <ScreenLayout footer={<QuoteFooter variant={variant} />}>
      <VariantSwitcher
        variants={variants}
        selectedId={variant.id}
        onSelect={setSelectedId}
        onAdd={() => setIsAddingBrand(true)}
      />
      <VariantView key={variant.id} variant={variant} />
      {isAddingBrand && <AddBrandSheet onAdded={setSelectedId} onClose={() => setIsAddingBrand(false)} />}
    </ScreenLayout>
  );
}
