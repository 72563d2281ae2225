import { type ReactElement, useCallback } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatKilowatts } from '../../domain/format';
import { checkConnections } from '../../domain/quote/connectionChecks';
import { suggestBrands } from '../../domain/quote/variants';
import { findById } from '../../domain/collections';
import { allowsSeveralUnits } from '../../domain/survey/systems';
import { useCompany, useStores } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { useListQuery } from '../prices/useListQuery';
import { LimitGauge } from './LimitGauges';
import { usePriceList } from './useVariant';

function BrandConnections({ systemId }: { systemId: string }): ReactElement | null {
  const { quotes, catalogs } = useStores();
  const visit = useVisit((current) => current);
  const listBrands = usePriceList()?.brands;
  const rememberedBrands = useCompany((state) => state.preferences.brands);
  const loadedCatalogs = useStore(catalogs, (state) => state.catalogs);
  const hasVariants = visit.variants.length > 0;
  const suggested = useListQuery(
    useCallback(() => {
      const brands = hasVariants ? [] : suggestBrands(listBrands ?? [], rememberedBrands);
      return Promise.all(brands.map(quotes.loadCurrentCatalog));
    }, [hasVariants, listBrands, quotes, rememberedBrands]),
  );

  if (suggested.errorMessage !== null) {
    return (
      <Banner
        tone="red"
        title="The brand checks did not load"
        message={suggested.errorMessage}
        actionLabel="Try again"
        onPress={suggested.retry}
      />
    );
  }
  if (!suggested.data) return null;
  const variantCatalogs = visit.variants.flatMap((variant) => loadedCatalogs.get(variant.priceBookId) ?? []);
  const connections = checkConnections(visit, systemId, hasVariants ? variantCatalogs : suggested.data);
  if (connections.length === 0) {
    return (
      <Banner
        tone="neutral"
        title="Ports and ratio not checked yet"
        message="Choose brands on the Quote tab to check them here."
      />
    );
  }

  return (
    <Section title="Outdoor unit by brand">
      {connections.map(({ brand, outdoorItem, reason, limits }) => (
        <RowGroup key={brand}>
          <ListRow
            title={outdoorItem ? `${brand} ${outdoorItem.sku}` : brand}
            detail={reason}
            value={outdoorItem ? formatKilowatts(outdoorItem.capacityW) : undefined}
            accessory={outdoorItem ? undefined : <Pill tone="red" label="No match" />}
          />
          {limits.map((limit) => (
            <LimitGauge key={limit.code} limit={limit} />
          ))}
        </RowGroup>
      ))}
    </Section>
  );
}

/**
 * The port and ratio checks of a multi-split or VRF system, for the visit's brands, or for the last
 * quote's brands until it has a variant. It renders nothing for other systems.
 */
export function SystemChecksCard({ systemId }: { systemId: string }): ReactElement | null {
  const systemType = useVisit((visit) => findById(visit.systems, systemId)?.type);
  return systemType && allowsSeveralUnits(systemType) ? <BrandConnections systemId={systemId} /> : null;
}
