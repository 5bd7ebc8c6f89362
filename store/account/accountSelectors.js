import { selectIsPremium } from '../premium/premiumSelectors';

/** False in a build that has no cloud service. */
export const selectIsAccountAvailable = (state) => state.account.isAvailable;

/** `{ uid, email, isEmailVerified }`, or null when signed out. */
export const selectAccountUser = (state) => state.account.user;

/** 'sessionEnded', 'passwordReplaced' or null. */
export const selectAccountNotice = (state) => state.account.notice;

/** The server's answer. If asking failed, sync is attempted while the device counts as premium. */
export function selectIsEntitledToSync(state) {
  const { entitlement, hasVerificationFailed } = state.account;
  return entitlement?.premium ?? (hasVerificationFailed && selectIsPremium(state));
}
