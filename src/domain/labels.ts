import type { NoteKind, RoomType, SystemType, UnitType } from './survey/types';
import type { VisitStatus } from './visit/types';

export const roomTypeLabels: Record<RoomType, string> = {
  bedroom: 'Bedroom',
  living: 'Living room',
  office: 'Office',
  kitchen: 'Kitchen',
  conservatory: 'Conservatory',
  server: 'Server room',
};

export const systemTypeLabels: Record<SystemType, string> = {
  single: 'Single-split',
  multi: 'Multi-split',
  vrf: 'VRF',
  ducted: 'Ducted',
};

export const unitTypeLabels: Record<UnitType, string> = {
  wall: 'Wall unit',
  cassette: 'Cassette',
  ducted: 'Ducted unit',
  floor: 'Floor unit',
  outdoor_single: 'Outdoor unit',
  outdoor_multi: 'Multi-split outdoor unit',
  vrf_outdoor: 'VRF outdoor unit',
};

export const noteKindLabels: Record<NoteKind, string> = {
  install: 'Installation',
  engineering: 'Engineering',
  access: 'Access',
};

export const visitStatusLabels: Record<VisitStatus, string> = {
  draft: 'Draft',
  surveyed: 'Surveyed',
  quoted: 'Quoted',
  sent: 'Sent',
  accepted: 'Accepted',
  declined: 'Declined',
};
