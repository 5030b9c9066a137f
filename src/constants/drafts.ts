export const MAX_BODY_LENGTH = 50_000;
export const MAX_SUBJECT_LENGTH = 998;
export const MAX_INSTRUCTION_LENGTH = 500;
