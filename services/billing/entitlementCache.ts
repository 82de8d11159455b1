import { z } from 'zod';
import { entitlementSchema } from './BillingService';

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
/** Allows for the small backward corrections of network time. */
const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

export const cachedEntitlementSchema = entitlementSchema.extend({
  /** The highest clock value observed since `lastCheckedAt`. */
  lastObservedAt: z.number(),
});

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

export function recordClockTime(cache: CachedEntitlement, now: number): CachedEntitlement {
  return { ...cache, lastObservedAt: Math.max(cache.lastObservedAt, now) };
}

/** A clock that was set back makes the cache's age unknown, so the cache is not trusted. */
export function isCacheTrusted(cache: CachedEntitlement, now: number): boolean {
  const { lastObservedAt, lastCheckedAt } = recordClockTime(cache, now);
  const isClockSetBack = lastObservedAt - now > CLOCK_TOLERANCE_MS;
  return !isClockSetBack && lastObservedAt - lastCheckedAt < CACHE_LIFETIME_MS;
}
