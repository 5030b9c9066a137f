export const mailErrors = {};
