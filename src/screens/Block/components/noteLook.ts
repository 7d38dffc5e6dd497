import type { NoteKind } from '@standmark/domain';
import { noteKindLooks, type Look } from '@theme/looks';

export const noteLook = (kind?: NoteKind | ''): Look =>
  kind ? noteKindLooks[kind] : { icon: 'message-square', tone: 'neutral' };
