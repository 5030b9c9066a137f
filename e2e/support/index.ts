export { expect } from '@playwright/test';
export { answerConsent, getTextsInVisualOrder, openApp } from './app';
export { control } from './clients';
export { test } from './fixtures';
export { getMailbox, type TestMessage } from './mailbox';
export { signInByEmail } from './signIn';
export { createEmailAddress, createUser, type TestUser } from './users';
