import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SummaryCard } from '../../components/SummaryCard';
import { formatShortDate, toIsoDate } from '../../domain/dates';
import { formatCount } from '../../domain/format';
import { EXAMPLE_BRAND } from '../../domain/prices/starterPriceList';
import type { PriceItem } from '../../domain/prices/types';
import type { ScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/context';
import { NoPriceListScreen } from './NoPriceListScreen';
import { PriceItemList } from './PriceItemList';
import { PriceItemSheet } from './PriceItemSheet';
import { ShareListSheet } from './ShareListSheet';
import { usePrices } from './usePrices';

export function PriceListScreen({ navigation }: ScreenProps<'PriceList'>): ReactElement {
  const summary = usePrices((state) => state.summary);
  const today = useToday();
  const [showsCosts, setShowsCosts] = useState(false);
  const [selectedItem, setSelectedItem] = useState<PriceItem | null>(null);
  const [isShareOpen, setIsShareOpen] = useState(false);
  if (!summary) return <NoPriceListScreen title="Price list" />;

  const header = (
    <ScreenHeader title="Price list" subtitle={summary.fileName}>
      <IconButton
        icon={showsCosts ? 'visibility-off' : 'visibility'}
        label={showsCosts ? 'Hide costs' : 'Show costs'}
        onPress={() => setShowsCosts(!showsCosts)}
      />
      <IconButton icon="ios-share" label="Share a CSV file" onPress={() => setIsShareOpen(true)} />
    </ScreenHeader>
  );

  return (
    <ScreenLayout header={header} isScrollable={false}>
      <PriceItemList showsCosts={showsCosts} onSelect={setSelectedItem}>
        <SummaryCard
          statistics={[
            {
              label: formatCount(summary.brands.length, 'brand'),
              value: formatCount(summary.itemCount, 'item'),
            },
            { label: 'Version', value: String(summary.version) },
            { label: 'Imported', value: formatShortDate(toIsoDate(summary.importedAt), today) },
          ]}
        />
        {summary.brands.includes(EXAMPLE_BRAND) && (
          <Banner
            tone="blue"
            title="These are example prices"
            message="Import your own before you quote a customer."
          />
        )}
        {summary.errorCount > 0 && (
          <Banner
            tone="amber"
            title={`${formatCount(summary.errorCount, 'error')} in the last import`}
            onPress={() => navigation.navigate('PriceErrors')}
          />
        )}
        <RowGroup>
          <ListRow
            icon="upload-file"
            title="Import a new list"
            onPress={() => navigation.navigate('PriceImport')}
          />
          <ListRow
            icon="link"
            title="Link materials and labour"
            onPress={() => navigation.navigate('LinkMaterials')}
          />
        </RowGroup>
      </PriceItemList>
      {selectedItem && (
        <PriceItemSheet
          item={selectedItem}
          showsCosts={showsCosts}
          onShowCosts={() => setShowsCosts(true)}
          onClose={() => setSelectedItem(null)}
        />
      )}
      {isShareOpen && <ShareListSheet onClose={() => setIsShareOpen(false)} />}
    </ScreenLayout>
  );
}
