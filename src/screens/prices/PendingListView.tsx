import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { LoadingView } from '../../components/LoadingView';
import { MessageView } from '../../components/MessageView';
import type { ListQuery } from './useListQuery';

/** Shown while a query has no data: its progress, or its failure. */
export function PendingListView({ query }: { query: ListQuery<unknown> }): ReactElement {
  if (query.errorMessage === null) return <LoadingView label="Reading your price list" />;
  return (
    <MessageView illustration="error" title="The price list couldn’t be read" message={query.errorMessage}>
      <Button label="Try again" onPress={query.retry} />
    </MessageView>
  );
}
