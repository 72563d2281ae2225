import type { IconName } from '../components/Icon';
import type { VisitTabName } from './routes';

/** In display order. */
export const visitTabIcons: Record<VisitTabName, IconName> = {
  Rooms: 'meeting-room',
  Systems: 'hvac',
  Electrics: 'bolt',
  Drainage: 'water-drop',
  Photos: 'photo-camera',
  Notes: 'notes',
  Materials: 'inventory-2',
  Quote: 'request-quote',
};
