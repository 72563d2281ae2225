import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { formatCount } from '../../domain/format';
import { PendingListView } from './PendingListView';
import { RowErrorRow } from './RowErrorRow';
import { RowList } from './RowList';
import { useListQuery } from './useListQuery';
import { usePrices } from './usePrices';

export function PriceErrorsScreen(): ReactElement {
  const fileName = usePrices((state) => state.summary?.fileName);
  const query = useListQuery(usePrices((state) => state.loadErrors));
  return (
    <ScreenLayout
      header={<ScreenHeader title="Import errors" subtitle={fileName} />}
      isScrollable={query.data === null}
      showsReadOnlyNotice={false}
    >
      {query.data ? (
        <RowList
          rows={query.data}
          getKey={(error) => String(error.row)}
          renderRow={(error) => <RowErrorRow error={error} />}
          header={
            <Banner
              tone="amber"
              title={`${formatCount(query.data.length, 'row')} left out`}
              message="Correct them in your spreadsheet, then import the file again."
            />
          }
        />
      ) : (
        <PendingListView query={query} />
      )}
    </ScreenLayout>
  );
}
