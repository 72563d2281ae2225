import { type ReactElement, useMemo } from 'react';

import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { getPriceCoverage } from '../../../domain/prices/coverage';
import type { ScreenProps } from '../../../navigation/routes';
import { NoPriceListScreen } from '../NoPriceListScreen';
import { PendingListView } from '../PendingListView';
import { useListQuery } from '../useListQuery';
import { usePrices } from '../usePrices';
import { LabourEditor } from './LabourEditor';
import { LinkOverview } from './LinkOverview';
import { MaterialLinkEditor } from './MaterialLinkEditor';

export function LinkMaterialsScreen({ navigation, route }: ScreenProps<'LinkMaterials'>): ReactElement {
  const target = route.params?.target;
  const summary = usePrices((state) => state.summary);
  const links = usePrices((state) => state.links);
  const query = useListQuery(usePrices((state) => state.loadLinkCandidates));
  const candidates = query.data;
  const coverage = useMemo(
    () => summary && candidates && getPriceCoverage(candidates.items, links, summary, target),
    [summary, candidates, links, target],
  );

  if (!summary) return <NoPriceListScreen title="Link materials" />;
  if (!candidates || !coverage) {
    return (
      <ScreenLayout header={<ScreenHeader title="Link materials" />}>
        <PendingListView query={query} />
      </ScreenLayout>
    );
  }
  if (!target) {
    return (
      <LinkOverview
        coverage={coverage}
        suggestions={candidates.suggestions}
        onEdit={(target) => navigation.push('LinkMaterials', { target })}
      />
    );
  }
  if ('unitType' in target)
    return <LabourEditor unitType={target.unitType} coverage={coverage} candidates={candidates} />;
  return <MaterialLinkEditor target={target} coverage={coverage} suggestions={candidates.suggestions} />;
}
