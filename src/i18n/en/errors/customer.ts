export const customerErrors = {};
