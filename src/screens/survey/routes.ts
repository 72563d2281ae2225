import type { ScreenDefinitions, TabComponents } from '../../navigation/routes';
import { DrainageTab } from './DrainageTab';
import { ElectricsTab } from './ElectricsTab';
import { NotesTab } from './NotesTab';
import { RoomEditorScreen } from './rooms/RoomEditorScreen';
import { RoomsTab } from './rooms/RoomsTab';
import { SystemEditorScreen } from './systems/SystemEditorScreen';
import { SystemsTab } from './systems/SystemsTab';

/** An ID that the visit does not hold opens a new record, which is stored at its first edit. */
export type SurveyRoutes = {
  RoomEditor: { visitId: string; roomId: string };
  SystemEditor: { visitId: string; systemId: string; unitId?: string };
};

export const surveyScreens: ScreenDefinitions<SurveyRoutes> = {
  RoomEditor: { component: RoomEditorScreen },
  SystemEditor: { component: SystemEditorScreen },
};

export const surveyTabs: TabComponents = {
  Rooms: RoomsTab,
  Systems: SystemsTab,
  Electrics: ElectricsTab,
  Drainage: DrainageTab,
  Notes: NotesTab,
};
