export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsService {
  playHaptic(kind: HapticKind): void;
}
