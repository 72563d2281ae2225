import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LinkTarget } from '../domain/prices/types';

export type VisitTabName =
  'Rooms' | 'Systems' | 'Electrics' | 'Drainage' | 'Photos' | 'Notes' | 'Materials' | 'Quote';

/** A route with a `visitId` parameter renders inside a `VisitScope`. */
export type RootRoutes = {
  VisitList: undefined;
  /** Edits `visitId`, or creates a visit, with the survey of `sourceVisitId` if given. */
  VisitEditor: { visitId?: string; sourceVisitId?: string } | undefined;
  Visit: { visitId: string; screen?: VisitTabName };

  /** In both editors, an ID that the visit does not hold opens a new record, stored at its first edit. */
  RoomEditor: { visitId: string; roomId: string };
  SystemEditor: { visitId: string; systemId: string; unitId?: string };

  PhotoViewer: { visitId: string; photoId: string };
  Annotator: { visitId: string; photoId: string };
  DrawingViewer: { visitId: string; drawingId: string };
  /** Starts a new drawing without `drawingId`. */
  Sketch: { visitId: string; drawingId?: string };

  AddMaterial: { visitId: string };
  QuoteChecks: { visitId: string; variantId: string };
  SwapUnit: { visitId: string; variantId: string; sourceKey: string };
  UpdatePrices: { visitId: string; variantId: string };

  Compare: { visitId: string };
  SignQuote: { visitId: string; variantId: string };
  QuoteHistory: { visitId: string };
  Revision: { visitId: string; revisionId: string };

  Documents: { visitId: string };
  DocumentPreview: { visitId: string; documentId: string };

  Settings: undefined;
  CompanySettings: undefined;
  QuoteTerms: undefined;

  PriceList: undefined;
  PriceErrors: undefined;
  PriceImport: undefined;
  /** With `target`, the screen edits that one price and goes back once it is saved. */
  LinkMaterials: { target?: LinkTarget } | undefined;

  Paywall: undefined;
  Terms: undefined;
  Privacy: undefined;
  Backup: undefined;
  Restore: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the routes from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootRoutes {}
  }
}
