// What the demo's contractor has and is asked to do. Days count from today.
import type { Module, ResourceType, Targets, Unit } from '@standmark/domain';

export const resourceSpecs = {
  harvester1: {
    name: 'Harvester 1',
    type: 'harvester',
    module: 'harvesting',
    dailyOutput: 130,
    outputUnit: 'm3',
  },
  forwarder1: {
    name: 'Forwarder 1',
    type: 'forwarder',
    module: 'harvesting',
    dailyOutput: 130,
    outputUnit: 'm3',
  },
  harvester2: {
    name: 'Harvester 2',
    type: 'harvester',
    module: 'harvesting',
    dailyOutput: 100,
    outputUnit: 'm3',
  },
  forwarder2: {
    name: 'Forwarder 2',
    type: 'forwarder',
    module: 'harvesting',
    dailyOutput: 100,
    outputUnit: 'm3',
  },
  tending: {
    name: 'Tending crew',
    type: 'crew',
    module: 'management',
    dailyOutput: 1.8,
    outputUnit: 'ha',
  },
  planting: {
    name: 'Planting crew',
    type: 'crew',
    module: 'improvement',
    dailyOutput: 3600,
    outputUnit: 'seedlings',
  },
} satisfies Record<
  string,
  { name: string; type: ResourceType; module: Module; dailyOutput: number; outputUnit: Unit }
>;
export type ResourceKey = keyof typeof resourceSpecs;

export const workSpecs: Record<
  Module,
  {
    perHa: number;
    heightM: number;
    notes: string;
    instructions: string[];
    targets: Targets & { stemsPerHaMin: number; stemsPerHaMax: number };
  }
> = {
  harvesting: {
    perHa: 65,
    heightM: 15,
    notes: 'First thinning. Favour pine and leave the aspens standing.',
    instructions: [
      'Leave a 15 m buffer along the stream.',
      'Soft ground in the north end: lay slash on the strip roads.',
      'Stack pulpwood and logs apart at the landing.',
    ],
    targets: { stemsPerHaMin: 900, stemsPerHaMax: 1300, damagePctMax: 5, stripRoadMaxM: 4.5 },
  },
  management: {
    perHa: 1,
    heightM: 4,
    notes: 'Pre-commercial thinning. Keep about a tenth as birch.',
    instructions: ['Leave the thickets by the ditch for game.', 'Keep the trail clear of slash.'],
    targets: { stemsPerHaMin: 1800, stemsPerHaMax: 2200, damagePctMax: 5 },
  },
  improvement: {
    perHa: 1800,
    heightM: 0.3,
    notes: 'Spruce on mounds. Seedlings are delivered to the landing.',
    instructions: [
      'Keep the seedling boxes in the shade.',
      'Do not plant within 5 m of the retention trees.',
    ],
    targets: { stemsPerHaMin: 1600, stemsPerHaMax: 2000 },
  },
};

export const customerNames = [
  'Northern Timber',
  'Lakeside Estates',
  'Valley Forest Owners',
] as const;

export interface OrderSpec {
  place: string;
  customer: 0 | 1 | 2;
  team: [ResourceKey, ResourceKey?];
  blocks: number;
  stage: 'draft' | 'received' | 'rejected' | 'accepted';
  /** How many of its blocks are behind the team today. One more is under way, unless this is all or left out. */
  finished?: number;
  dueDay: number;
}

const first: OrderSpec['team'] = ['harvester1', 'forwarder1'];
const second: OrderSpec['team'] = ['harvester2', 'forwarder2'];

/** Each team's accepted orders are in the order that it works on them. */
export const orderSpecs: OrderSpec[] = [
  {
    place: 'Old Kiln',
    customer: 0,
    team: first,
    blocks: 5,
    stage: 'accepted',
    finished: 5,
    dueDay: -8,
  },
  {
    place: 'Crane Hill',
    customer: 0,
    team: first,
    blocks: 7,
    stage: 'accepted',
    finished: 3,
    dueDay: 24,
  },
  { place: 'Mill Road', customer: 1, team: first, blocks: 4, stage: 'accepted', dueDay: 50 },
  {
    place: 'Otter Brook',
    customer: 2,
    team: second,
    blocks: 4,
    stage: 'accepted',
    finished: 4,
    dueDay: -18,
  },
  {
    place: 'Heron Bog',
    customer: 1,
    team: second,
    blocks: 6,
    stage: 'accepted',
    finished: 4,
    dueDay: -1,
  },
  { place: 'Tar Pit', customer: 0, team: second, blocks: 4, stage: 'accepted', dueDay: 42 },
  {
    place: 'Birch Flat',
    customer: 2,
    team: ['tending'],
    blocks: 8,
    stage: 'accepted',
    finished: 4,
    dueDay: 35,
  },
  {
    place: 'Burnt Heath',
    customer: 0,
    team: ['planting'],
    blocks: 6,
    stage: 'accepted',
    finished: 2,
    dueDay: 30,
  },
  { place: 'Fox Ridge', customer: 0, team: first, blocks: 6, stage: 'received', dueDay: 75 },
  { place: 'Long Mire', customer: 1, team: second, blocks: 3, stage: 'received', dueDay: 64 },
  { place: 'Sandpit', customer: 2, team: ['tending'], blocks: 3, stage: 'received', dueDay: 90 },
  { place: 'Far Island', customer: 1, team: first, blocks: 2, stage: 'rejected', dueDay: 14 },
  { place: 'Elk Moor', customer: 0, team: first, blocks: 2, stage: 'draft', dueDay: 110 },
];
