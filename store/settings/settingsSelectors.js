export const selectSettings = (state) => state.settings;

export const selectUnit = (state) => state.settings.unit;
