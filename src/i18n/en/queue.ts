export const queue = {
  queued: 'Queued',
  attemptsExhausted: 'Tried {{count}} times',
  sending: 'Sending to {{name}}',
  sendQueued: 'Will send to {{name}} when you’re back online',
  sendUndone: 'Not sent. Your draft is still here.',
  archived: 'Archived',
  snoozed: 'Snoozed · {{time}}',
  failures: {
    accept: 'Your calendar wasn’t changed.',
    archive: 'Couldn’t archive.',
    discard: 'Couldn’t discard the draft.',
    moveToInbox: 'Couldn’t move it back to your inbox.',
    save: 'Your draft is saved on this phone only.',
    send: 'Your message wasn’t sent.',
    snooze: 'Couldn’t snooze.',
    undo: 'Couldn’t undo.',
  },
};
