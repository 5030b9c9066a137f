export const assistantErrors = {};
