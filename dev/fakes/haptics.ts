import type { Haptics } from '@/services/haptics';

export interface FakeHaptics extends Haptics {
  playedEffects: ('impact' | 'success' | 'error')[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: FakeHaptics['playedEffects'] = [];
  return {
    playedEffects,
    playImpact: () => playedEffects.push('impact'),
    playSuccess: () => playedEffects.push('success'),
    playError: () => playedEffects.push('error'),
  };
}
