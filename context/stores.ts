import { useStore } from 'zustand';
import type { Draft } from '@/domain/draft';
import type { Library } from '@/domain/records';
import { getStores, type AppStores } from '@/stores/appStores';
import { useServices } from './services';

export function useStores(): AppStores {
  return getStores(useServices());
}

/** `select` must return a stable value for the same library, as those in domain/selectors do. */
export function useLibrary<Selected>(select: (library: Library) => Selected): Selected {
  return useStore(useStores().library, (state) => select(state.library));
}

export function useIsPro(): boolean {
  return useStore(useStores().entitlement, (state) => state.isPro);
}

export function useDraft(): Draft | null {
  return useStore(useStores().draft, (state) => state.draft);
}
