import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { RowGroup } from '../../../components/RowGroup';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { Section } from '../../../components/Section';
import { formatFieldValue } from '../../../domain/fieldSchemas';
import { getCurrencySymbol } from '../../../domain/format';
import type { PriceCoverage } from '../../../domain/prices/coverage';
import { formatTarget, priceKeyDefinitions, priceUnitLabels } from '../../../domain/prices/labels';
import { packLengthSchema, typedPriceSchema } from '../../../domain/prices/linkForms';
import {
  addMaterialLinks,
  getLinkBrandKey,
  getTargetKey,
  linkMaterial,
  listMaterialSources,
  needsPackLength,
  removeMaterialLinks,
} from '../../../domain/prices/links';
import { findPackLength, type LinkSuggestions } from '../../../domain/prices/suggestLinks';
import type { MaterialTarget, PriceCategory, PriceItem, PriceLinks } from '../../../domain/prices/types';
import { useCompany, useIsReadOnly } from '../../../store/context';
import { PriceItemList } from '../PriceItemList';
import { usePrices } from '../usePrices';
import { MaterialRow } from './MaterialRow';
import { NumberSheet } from './NumberSheet';
import { SuggestionRow } from './SuggestionRow';
import { useSaveLinks } from './useSaveLinks';

interface MaterialLinkEditorProps {
  target: MaterialTarget;
  coverage: PriceCoverage;
  suggestions: LinkSuggestions;
}

const linkableCategories: PriceCategory[] = ['material', 'accessory', 'consumable', 'labour'];

export function MaterialLinkEditor({ target, coverage, suggestions }: MaterialLinkEditorProps): ReactElement {
  const targetKey = getTargetKey(target);
  const sources = listMaterialSources(
    usePrices((state) => state.links),
    target,
  );
  const brands = usePrices((state) => state.summary?.brands);
  const currency = useCompany((state) => state.company.currency);
  const isReadOnly = useIsReadOnly();
  const { errorMessage, saveLinks } = useSaveLinks();
  const [packItem, setPackItem] = useState<PriceItem | null>(null);
  const [isTypingPrice, setIsTypingPrice] = useState(false);
  const current = coverage.materials.find((material) => getTargetKey(material.target) === targetKey);
  const suggestion = current?.items.length ? undefined : suggestions.materials.get(targetKey);
  const typedSource = sources.find((source) => source.kind === 'typed');

  const linkItem = (links: PriceLinks, item: PriceItem, packLengthMm?: number): PriceLinks =>
    linkMaterial(
      links,
      target,
      { kind: 'item', sku: item.sku, packLengthMm },
      getLinkBrandKey(item, brands ?? []),
    );

  const handleSelect = (item: PriceItem): void => {
    if (needsPackLength(target, item)) setPackItem(item);
    else saveLinks((links) => linkItem(links, item));
  };

  const header = (
    <ScreenHeader title={formatTarget(target)} subtitle="Choose the item that prices it">
      {sources.length > 0 && !isReadOnly && (
        <IconButton
          icon="link-off"
          label="Remove the link"
          onPress={() => saveLinks((links) => removeMaterialLinks(links, target))}
        />
      )}
    </ScreenHeader>
  );
  const footer = (
    <>
      {errorMessage && <Banner tone="red" title="The link wasn’t saved" message={errorMessage} />}
      <Button
        variant="outlined"
        icon="edit"
        label="Type a price instead"
        isDisabled={isReadOnly}
        onPress={() => setIsTypingPrice(true)}
      />
    </>
  );

  return (
    <ScreenLayout header={header} footer={footer} isScrollable={false}>
      <PriceItemList categories={linkableCategories} onSelect={handleSelect}>
        {current && (sources.length > 0 || current.items.length > 0) && (
          <Section title="Priced now as">
            <RowGroup>
              <MaterialRow coverage={current} />
            </RowGroup>
          </Section>
        )}
        {suggestion && (
          <Section title="Suggested">
            <RowGroup>
              <SuggestionRow
                suggestion={suggestion}
                onPress={() => saveLinks((links) => addMaterialLinks(links, [suggestion.link]))}
              />
            </RowGroup>
          </Section>
        )}
      </PriceItemList>
      {packItem && (
        <NumberSheet
          title={packItem.description}
          draftKey={`packLength/${packItem.sku}`}
          field={{
            label: 'Length that its price buys',
            unit: 'm',
            hint: 'Enter 1 if it is priced by the metre.',
          }}
          schema={packLengthSchema}
          defaultText={formatFieldValue(findPackLength(packItem) ?? null, 3)}
          applyValue={(links, packLengthMm) => linkItem(links, packItem, packLengthMm)}
          onClose={() => setPackItem(null)}
        />
      )}
      {isTypingPrice && (
        <NumberSheet
          title={formatTarget(target)}
          draftKey={`typedPrice/${targetKey}`}
          field={{
            label: `Selling price ${priceUnitLabels[priceKeyDefinitions[target.materialKey].unit]}`,
            prefix: getCurrencySymbol(currency),
            hint: 'Before tax. No mark-up is added.',
          }}
          schema={typedPriceSchema}
          defaultText={formatFieldValue(typedSource?.priceMinor ?? null, 2)}
          applyValue={(links, priceMinor) => linkMaterial(links, target, { kind: 'typed', priceMinor })}
          onClose={() => setIsTypingPrice(false)}
        />
      )}
    </ScreenLayout>
  );
}
