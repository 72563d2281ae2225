import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import type { RowError } from '../../domain/prices/types';

export function RowErrorRow({ error }: { error: RowError }): ReactElement {
  const { row, line, column, message } = error;
  const columnText = column === null ? '' : ` · ${column}`;
  return (
    <ListRow
      icon="error-outline"
      iconTone="red"
      title={message}
      detail={`Row ${row} · spreadsheet line ${line}${columnText}`}
    />
  );
}
