import type { CompanyKind, Reading } from '@standmark/domain';
import type { Look } from '@theme/looks';
import type { Tone } from '@theme/tokens';

export const readingLooks: Record<Reading, Look> = {
  within: { icon: 'check', tone: 'accent' },
  outside: { icon: 'x', tone: 'danger' },
  close: { icon: 'alert-circle', tone: 'warning' },
};

export const sideTones: Record<CompanyKind, Tone> = { contractor: 'accent', customer: 'violet' };
