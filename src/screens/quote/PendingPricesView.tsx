import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { LoadingView } from '../../components/LoadingView';
import { MessageView } from '../../components/MessageView';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { ListQuery } from '../prices/useListQuery';

/** A screen whose prices are loading, or failed to load. */
export function PendingPricesView({
  title,
  query,
}: {
  title: string;
  query: ListQuery<unknown>;
}): ReactElement {
  return (
    <ScreenLayout header={<ScreenHeader title={title} leading="close" />}>
      {query.errorMessage !== null ? (
        <MessageView illustration="error" title="The prices did not load" message={query.errorMessage}>
          <Button label="Try again" onPress={query.retry} />
        </MessageView>
      ) : (
        <LoadingView label="Loading the prices" />
      )}
    </ScreenLayout>
  );
}
