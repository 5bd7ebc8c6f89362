// PLACEHOLDER
export const selectIsPremium = () => true;
export const selectFirstVisibleDay = () => null;
