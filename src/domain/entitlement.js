/** Returns whether `account` has Pro at `nowMs`. A null `proExpiresAt` never expires. */
export function hasProAccess(account, nowMs) {
  if (!account?.isPro) {
    return false;
  }
  return account.proExpiresAt === null || nowMs < account.proExpiresAt;
}
