import { type ReactElement, useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { OptionCard } from '../../components/OptionCard';
import { Sheet } from '../../components/Sheet';
import { currencyNames } from '../../domain/company/currencyNames';
import { useCompany, useIsReadOnly } from '../../store/context';

export function CurrencyRow(): ReactElement {
  const currency = useCompany((state) => state.company.currency);
  const updateCompany = useCompany((state) => state.updateCompany);
  const isReadOnly = useIsReadOnly();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleChoose = (code: string): void => {
    setIsSheetOpen(false);
    void updateCompany({ currency: code });
  };

  return (
    <>
      <ListRow
        icon="payments"
        title="Currency"
        detail={`${currencyNames[currency]} (${currency})`}
        onPress={isReadOnly ? undefined : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Currency"
          subtitle="Your prices are not converted"
          onClose={() => setIsSheetOpen(false)}
        >
          {Object.entries(currencyNames).map(([code, name]) => (
            <OptionCard
              key={code}
              title={name}
              value={code}
              isSelected={code === currency}
              onPress={() => handleChoose(code)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
