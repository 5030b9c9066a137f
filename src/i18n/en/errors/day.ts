export const dayErrors = {};
