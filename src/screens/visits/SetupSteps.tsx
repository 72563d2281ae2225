import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useCompany } from '../../store/context';
import { usePrices } from '../prices/usePrices';
import { ChecklistRow } from './ChecklistRow';

/** Shown until both steps are done. */
export function SetupSteps(): ReactElement | null {
  const navigation = useNavigation();
  const hasCompany = useCompany((state) => state.company.name !== '');
  const hasPriceList = usePrices((state) => state.summary !== null);

  if (hasCompany && hasPriceList) return null;
  return (
    <Section title="Before your first quote">
      <RowGroup>
        <ChecklistRow
          icon="business"
          title="Add your company"
          detail="Logo, tax rate and deposit"
          isDone={hasCompany}
          onPress={() => navigation.navigate('CompanySettings')}
        />
        <ChecklistRow
          icon="upload-file"
          title="Import your prices"
          detail="A CSV file, or start from our sample"
          isDone={hasPriceList}
          onPress={() => navigation.navigate(hasPriceList ? 'PriceList' : 'PriceImport')}
        />
      </RowGroup>
    </Section>
  );
}
