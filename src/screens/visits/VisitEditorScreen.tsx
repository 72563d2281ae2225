import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { createBlankDetails, selectDetails } from '../../domain/visit/detailsSchema';
import type { VisitDetails } from '../../domain/visit/types';
import { emptyVisitFilter } from '../../domain/visit/visitList';
import type { ScreenProps } from '../../navigation/routes';
import { useStores, useToday } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { VisitForm } from './VisitForm';

function NewVisitEditor({ sourceVisitId }: { sourceVisitId?: string }): ReactElement {
  const navigation = useNavigation();
  const { visits, visitList } = useStores();
  const today = useToday();
  const source = sourceVisitId === undefined ? undefined : visits.getState().visits[sourceVisitId];

  const handleSaved = (visitId: string): void => {
    // A filter left on Home could hide the new visit.
    void visitList.getState().updateFilter(emptyVisitFilter);
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Visit', { visitId });
  };

  return (
    <VisitForm
      title={source ? 'Duplicate visit' : 'New visit'}
      submitLabel="Start survey"
      draftKey={source ? `${source.id}/duplicate` : 'new-visit'}
      defaultValues={createBlankDetails(today)}
      onSave={(details) => visits.getState().addVisit(details, sourceVisitId)}
      onSaved={handleSaved}
    >
      {source && (
        <Banner
          tone="blue"
          icon="content-copy"
          title={`Starts from the survey for ${source.customerName}`}
          message="Rooms, systems and notes are copied. Photos and quotes are not."
        />
      )}
    </VisitForm>
  );
}

function ExistingVisitEditor(): ReactElement {
  const navigation = useNavigation();
  const { visits } = useStores();
  const visit = useVisit((current) => current);

  async function handleSave(details: VisitDetails): Promise<string | null> {
    const isSaved = await visits.getState().editVisit(visit.id, (current) => ({ ...current, ...details }));
    return isSaved ? visit.id : null;
  }

  return (
    <VisitForm
      title="Edit visit"
      submitLabel="Save"
      draftKey={`${visit.id}/details`}
      defaultValues={selectDetails(visit)}
      onSave={handleSave}
      onSaved={() => navigation.goBack()}
    />
  );
}

export function VisitEditorScreen({ route }: ScreenProps<'VisitEditor'>): ReactElement {
  if (route.params?.visitId !== undefined) return <ExistingVisitEditor />;
  return <NewVisitEditor sourceVisitId={route.params?.sourceVisitId} />;
}
