import { useState } from 'react';

import type { StoredDocument } from '../../domain/sales/types';
import { useStores } from '../../store/context';
import type { Delivery } from '../../store/documentDelivery';
import { useVisitId } from '../../store/useVisit';

interface DeliveryControls {
  /** Set when the phone has no mail app, until `closeShareSheet`. Show it in a `ShareDeliverySheet`. */
  pendingDelivery: Delivery | null;
  emailDocuments: (documents: StoredDocument[]) => Promise<void>;
  shareDocument: (document: StoredDocument) => Promise<void>;
  closeShareSheet: () => void;
}

export function useDelivery(): DeliveryControls {
  const actions = useStores().documents.getState();
  const visitId = useVisitId();
  const [pendingDelivery, setPendingDelivery] = useState<Delivery | null>(null);

  return {
    pendingDelivery,

    async emailDocuments(documents) {
      const delivery = await actions.prepareDelivery(visitId, documents);
      if (delivery && !(await actions.emailDelivery(delivery))) setPendingDelivery(delivery);
    },

    async shareDocument(document) {
      const delivery = await actions.prepareDelivery(visitId, [document]);
      if (!delivery?.documents[0]) return;
      await actions.shareDocument(delivery, delivery.documents[0]);
      await actions.confirmSent(delivery);
    },

    closeShareSheet: () => setPendingDelivery(null),
  };
}
