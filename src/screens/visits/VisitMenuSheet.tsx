import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import type { Visit } from '../../domain/visit/types';
import { useIsReadOnly } from '../../store/context';
import { CallRow } from './CallRow';
import { CustomerDetails } from './CustomerDetails';
import { useDeleteVisit } from './useDeleteVisit';

/** The details replace the menu inside one sheet, because iOS drops a modal that opens while another closes. */
export function VisitMenuSheet({ visit, onClose }: { visit: Visit; onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const deleteVisit = useDeleteVisit(visit);
  const [showsDetails, setShowsDetails] = useState(false);
  const visitId = visit.id;

  const createHandler = (action: () => void) => (): void => {
    onClose();
    action();
  };
  const handleEdit = createHandler(() => navigation.navigate('VisitEditor', { visitId }));

  if (showsDetails) {
    return (
      <Sheet
        title={visit.customerName}
        onClose={onClose}
        footer={
          !isReadOnly && <Button variant="outlined" icon="edit" label="Edit visit" onPress={handleEdit} />
        }
      >
        <CustomerDetails details={visit} />
      </Sheet>
    );
  }
  return (
    <Sheet title={visit.customerName} subtitle={visit.siteAddress} onClose={onClose}>
      <RowGroup>
        {visit.customerPhone !== '' && <CallRow phoneNumber={visit.customerPhone} />}
        <ListRow icon="person" title="Details and requirements" onPress={() => setShowsDetails(true)} />
        <ListRow
          icon="picture-as-pdf"
          title="Documents"
          onPress={createHandler(() => navigation.navigate('Documents', { visitId }))}
        />
        <ListRow
          icon="history"
          title="History"
          onPress={createHandler(() => navigation.navigate('QuoteHistory', { visitId }))}
        />
      </RowGroup>
      {!isReadOnly && (
        <RowGroup>
          <ListRow icon="edit" title="Edit visit" onPress={handleEdit} />
          <ListRow
            icon="content-copy"
            title="Duplicate visit"
            onPress={createHandler(() => navigation.navigate('VisitEditor', { sourceVisitId: visitId }))}
          />
          <ListRow
            icon="delete"
            iconTone="red"
            title="Delete visit"
            onPress={createHandler(() => void deleteVisit())}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
