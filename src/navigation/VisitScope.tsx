import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { Button } from '../components/Button';
import { LoadingView } from '../components/LoadingView';
import { MessageView } from '../components/MessageView';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { describeError } from '../domain/errors';
import { useStores } from '../store/context';
import { OpenedVisitContext } from '../store/useVisit';

/** Loads a visit and provides it to `useVisit` in `children`. */
export function VisitScope({ visitId, children }: { visitId: string; children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { visits } = useStores();
  const [visit, setVisit] = useState(visits.getState().visits[visitId] ?? null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    if (visit) {
      // The next edit loads the catalogs again, and shows the failure if it recurs.
      visits
        .getState()
        .loadVisitCatalogs(visitId)
        .catch(() => undefined);
      return;
    }
    visits
      .getState()
      .openVisit(visitId)
      .then(
        (opened) => (opened ? setVisit(opened) : setErrorMessage('It has been deleted.')),
        (error: unknown) => setErrorMessage(describeError(error)),
      );
  }, [visits, visitId, visit]);

  if (visit) return <OpenedVisitContext value={visit}>{children}</OpenedVisitContext>;
  return (
    <ScreenLayout header={<ScreenHeader title="Visit" />}>
      {errorMessage === null ? (
        <LoadingView label="Opening the visit" />
      ) : (
        <MessageView illustration="error" title="This visit did not open" message={errorMessage}>
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </MessageView>
      )}
    </ScreenLayout>
  );
}
