/** Returns whether `entitlement` gives Pro at `nowMs`. A null `proExpiresAt` never expires. */
export function hasProAccess(entitlement, nowMs) {
  if (!entitlement?.isPro) {
    return false;
  }
  return entitlement.proExpiresAt === null || nowMs < entitlement.proExpiresAt;
}
