export const ACCEPT_ENDPOINT = 'POST /proposals/{id}/accept';
export const APPROVE_ENDPOINT = 'POST /drafts/{draftId}/approve';
