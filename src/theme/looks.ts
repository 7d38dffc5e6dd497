// The icon and tone of each of the domain's kinds and states, so that none relies on colour alone.
import type Feather from '@expo/vector-icons/Feather';
import type {
  BlockState,
  Module,
  NoteKind,
  OrderStatus,
  ResourceType,
  Verdict,
} from '@standmark/domain';
import type { Tone } from './tokens';

export type IconName = keyof typeof Feather.glyphMap;

export interface Look {
  icon: IconName;
  tone: Tone;
}

export const blockStateLooks: Record<BlockState, Look> = {
  open: { icon: 'circle', tone: 'neutral' },
  assigned: { icon: 'calendar', tone: 'info' },
  in_progress: { icon: 'clock', tone: 'warning' },
  done: { icon: 'check', tone: 'accent' },
  assessed: { icon: 'award', tone: 'violet' },
};

export const orderStatusLooks: Record<OrderStatus, Look> = {
  draft: { icon: 'edit-3', tone: 'neutral' },
  received: { icon: 'inbox', tone: 'neutral' },
  planned: blockStateLooks.assigned,
  in_progress: blockStateLooks.in_progress,
  completed: blockStateLooks.done,
  rejected: { icon: 'x-circle', tone: 'danger' },
};

export const verdictLooks: Record<Verdict, Look> = {
  accepted: { icon: 'check-circle', tone: 'accent' },
  accepted_remarks: { icon: 'message-circle', tone: 'warning' },
  rejected: orderStatusLooks.rejected,
};

export const noteKindLooks: Record<NoteKind, Look> = {
  landing: { icon: 'layers', tone: 'info' },
  access: { icon: 'corner-up-right', tone: 'neutral' },
  hazard: { icon: 'alert-triangle', tone: 'danger' },
  protected: { icon: 'shield', tone: 'warning' },
};

export const noteLook = (kind?: NoteKind | ''): Look =>
  kind ? noteKindLooks[kind] : { icon: 'message-square', tone: 'neutral' };

export const moduleIcons: Record<Module, IconName> = {
  harvesting: 'scissors',
  management: 'sun',
  improvement: 'trending-up',
};

export const resourceIcons: Record<ResourceType, IconName> = {
  harvester: 'scissors',
  forwarder: 'truck',
  crew: 'users',
  other: 'tool',
};
