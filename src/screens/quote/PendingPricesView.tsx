import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { LoadingView } from '../../components/LoadingView';
import { MessageView } from '../../components/MessageView';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { LoadState } from './useLoadedValue';

/** A screen whose prices are loading, or failed to load. */
export function PendingPricesView({
  title,
  state,
}: {
  title: string;
  state: LoadState<unknown>;
}): ReactElement {
  return (
    <ScreenLayout header={<ScreenHeader title={title} leading="close" />}>
      {state.status === 'failed' ? (
        <MessageView illustration="error" title="The prices did not load" message={state.message}>
          <Button label="Try again" onPress={state.retry} />
        </MessageView>
      ) : (
        <LoadingView label="Loading the prices" />
      )}
    </ScreenLayout>
  );
}
