import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { LoadingView } from '../../components/LoadingView';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useTask } from '../../components/useTask';
import { usePrices } from './usePrices';

/** It stays open under the system's share sheet, which iOS cannot present while a modal is closing. */
export function ShareListSheet({ onClose }: { onClose: () => void }): ReactElement {
  const shareCurrentList = usePrices((state) => state.shareCurrentList);
  const shareStarterList = usePrices((state) => state.shareStarterList);
  const { isRunning, errorMessage, runTask } = useTask();
  return (
    <Sheet title="Share a CSV file" subtitle="Edit it in a spreadsheet, then import it" onClose={onClose}>
      {errorMessage && <Banner tone="red" title="The file wasn’t shared" message={errorMessage} />}
      <RowGroup>
        <ListRow
          icon="ios-share"
          title="Export this list"
          detail="Includes your costs and mark-ups"
          onPress={() => runTask(shareCurrentList)}
        />
        <ListRow
          icon="description"
          title="Share the starter file"
          detail="Every column, with example prices"
          onPress={() => runTask(shareStarterList)}
        />
      </RowGroup>
      {isRunning && <LoadingView label="Preparing the file" />}
    </Sheet>
  );
}
