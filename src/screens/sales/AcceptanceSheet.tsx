import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { OptionCard } from '../../components/OptionCard';
import { Sheet } from '../../components/Sheet';
import { formatMoney } from '../../domain/format';
import type { QuoteVariant } from '../../domain/quote/types';

interface AcceptanceSheetProps {
  variants: QuoteVariant[];
  onAccept: (variantId: string) => void;
  onClose: () => void;
}

export function AcceptanceSheet({ variants, onAccept, onClose }: AcceptanceSheetProps): ReactElement {
  const [selectedId, setSelectedId] = useState(variants[0]?.id ?? '');
  return (
    <Sheet
      title="Which option was accepted?"
      subtitle="For a yes by phone, e-mail or in person"
      onClose={onClose}
      footer={<Button label="Mark as accepted" onPress={() => onAccept(selectedId)} />}
    >
      {variants.map((variant) => (
        <OptionCard
          key={variant.id}
          title={variant.brand}
          value={formatMoney(variant.result.totals.totalMinor, variant.currency)}
          isSelected={variant.id === selectedId}
          onPress={() => setSelectedId(variant.id)}
        />
      ))}
    </Sheet>
  );
}
