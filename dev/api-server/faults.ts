export const FAULTS = [
  { name: 'slow', label: 'Requests time out' },
  { name: 'unreachable', label: 'Server is unreachable' },
  { name: 'unauthorized', label: 'Session is refused' },
  { name: 'tierLimit', label: 'Changes hit a tier limit' },
  { name: 'expiredAccount', label: 'Provider token has expired' },
  { name: 'aiFailure', label: 'AI service is down' },
] as const;

export type Fault = (typeof FAULTS)[number]['name'];
