import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { SearchField } from '../../components/SearchField';
import { SummaryCard } from '../../components/SummaryCard';
import { theme } from '../../constants/theme';
import { emptyVisitFilter, formatCurrencyTotals, type SalesTotals } from '../../domain/visit/visitList';
import { useCompany, useToday } from '../../store/context';
import type { VisitListState } from '../../store/visitListStore';
import { SetupSteps } from './SetupSteps';
import { StatusFilter } from './StatusFilter';
import { VisitCard } from './VisitCard';

export function VisitList({ list, totals }: { list: VisitListState; totals: SalesTotals }): ReactElement {
  const { filter, summaries, updateFilter, loadNextPage } = list;
  const currency = useCompany((state) => state.company.currency);
  const today = useToday();

  const header = (
    <View style={styles.header}>
      <SummaryCard
        statistics={[
          { label: 'To quote', value: String(totals.toQuoteCount) },
          { label: 'Awaiting reply', value: formatCurrencyTotals(totals.awaitingReply, currency) },
          { label: 'Won this month', value: formatCurrencyTotals(totals.wonThisMonth, currency) },
        ]}
      />
      <SearchField
        label="Name, address or phone"
        value={filter.searchText}
        onChange={(searchText) => void updateFilter({ searchText })}
      />
      <StatusFilter value={filter.status} onChange={(status) => void updateFilter({ status })} />
    </View>
  );
  const noResults = (
    <MessageView
      illustration="search"
      title="No matching visits"
      message="Try other words or another status."
    >
      <Button
        variant="outlined"
        label="Show all visits"
        onPress={() => void updateFilter(emptyVisitFilter)}
      />
    </MessageView>
  );

  return (
    <View style={styles.column}>
      <FlashList
        data={summaries}
        extraData={today}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => <VisitCard summary={item} today={today} />}
        ListHeaderComponent={header}
        ListEmptyComponent={noResults}
        ListFooterComponent={<SetupSteps />}
        onEndReached={() => void loadNextPage()}
        // Keeping the position would hide a visit that is added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: theme.sizes.maxContentWidth, alignSelf: 'center' },
  content: { padding: theme.spacing.lg },
  header: { gap: theme.spacing.md, paddingBottom: theme.spacing.md },
});
