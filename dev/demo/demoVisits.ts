import type { Visit } from '../../src/domain/visit/types';
import { standInLocation } from '../standIns/device';
import type { VisitSeed } from './seeder';

function addSiteNotes(visit: Visit): Visit {
  return {
    ...visit,
    notes: [
      { id: 'install', kind: 'install', text: 'Run the trunking behind the downpipe, in brick red.' },
      {
        id: 'engineering',
        kind: 'engineering',
        text: 'Cavity wall, 300 mm. One spare way in the consumer unit.',
      },
      { id: 'access', kind: 'access', text: 'The side gate is 800 mm wide. Park on the drive.' },
    ],
  };
}

/** Oldest first. Priya Raman's is the newest and the fullest. */
export const demoVisits: VisitSeed[] = [
  {
    details: {
      customerName: 'Tom Hartley',
      customerEmail: 'tom.hartley@example.com',
      siteAddress: '9 Moor Lane, Otley LS21 3AB',
    },
    ageDays: 45,
    example: 'single-split',
    brands: ['Kaldera'],
    stage: 'sent',
  },
  {
    details: {
      customerName: 'Gwen Pritchard',
      customerEmail: 'gwen@example.com',
      siteAddress: '27 Park Crescent, Harrogate HG1 5RD',
    },
    ageDays: 12,
    example: 'single-split',
    brands: ['Tessair'],
    stage: 'declined',
  },
  {
    details: {
      customerName: 'Émile O’Brien',
      customerEmail: 'emile@example.com',
      siteAddress: '3 Weir Cottages, Ilkley LS29 8HB',
    },
    ageDays: 8,
    example: 'ducted',
    brands: ['Norvane', 'Kaldera'],
    stage: 'accepted',
  },
  {
    details: {
      customerName: 'Calder Design Studio',
      customerEmail: 'office@calder.example',
      siteAddress: 'Floor 2, 40 Dock Street, Leeds LS10 1JF',
    },
    ageDays: 5,
    example: 'vrf',
    brands: ['Norvane'],
    stage: 'sent',
  },
  {
    details: {
      customerName: 'Northgate Data',
      customerEmail: 'it@northgate.example',
      siteAddress: 'Unit 12, Northgate Park, Wakefield WF1 3BX',
    },
    ageDays: 3,
    example: 'no-match',
    brands: ['Norvane'],
  },
  {
    details: {
      customerName: 'Marcus Bell',
      customerEmail: 'marcus.bell@example.com',
      siteAddress: '61 Kirkgate, Shipley BD18 3EL',
    },
    ageDays: 2,
    example: 'single-split',
  },
  {
    details: {
      customerName: 'Hannah Okafor',
      customerEmail: '',
      siteAddress: '5 Orchard Way, Wetherby LS22 6FT',
    },
    ageDays: 1,
  },
  {
    details: {
      requirements: 'Quiet at night in the bedroom. The outdoor unit must not be seen from the road.',
      location: standInLocation,
    },
    example: 'multi-split',
    edit: addSiteNotes,
    hasPhotos: true,
    brands: ['Norvane', 'Kaldera'],
    stage: 'offered',
  },
];

export const longCompanyName =
  'West Yorkshire Refrigeration, Ventilation & Air Conditioning Services (Northern) Limited';

function lengthenNames(visit: Visit): Visit {
  return {
    ...addSiteNotes(visit),
    rooms: visit.rooms.map((room, index) => ({
      ...room,
      name: `Second-floor open-plan office ${index + 1}, overlooking the canal basin`,
    })),
    systems: visit.systems.map((system) => ({
      ...system,
      outdoorPosition: 'On the flat roof behind the lift motor room, beside the existing extract fans',
    })),
  };
}

export const longVisits: VisitSeed[] = [
  {
    details: { customerName: 'Żółć Холод 冷氣 تبريد', siteAddress: 'Frost & Co <Unit B>, 3/8" Pipe Yard' },
    ageDays: 400,
    example: 'multi-split',
    brands: ['Norvane', 'Kaldera'],
  },
  {
    details: {
      customerName: 'Featherstonehaugh-Cholmondeley Property Management & Facilities Services Limited',
      customerEmail: 'accounts.payable.department@featherstonehaugh-cholmondeley.example',
      siteAddress:
        'The Old Engine House, Wellington Mills Business and Innovation Park, Llanfairpwllgwyngyll LL61 5UJ',
      requirements: 'Work outside office hours only, with a permit for each day on the roof. '
        .repeat(6)
        .trim(),
      location: standInLocation,
    },
    example: 'vrf',
    edit: lengthenNames,
    brands: ['Norvane'],
    stage: 'offered',
  },
];
