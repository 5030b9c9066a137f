export const brief = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  subtitle: '{{date}} · made at {{time}}',
  review_one: 'Review 1 decision',
  review_other: 'Review {{count}} decisions',
  update: 'Update',
  updateLabel: 'Update the brief',
  createNow: 'Create it now',
  scheduled: {
    title: 'Your brief comes at {{time}}',
    message: 'It covers what matters, what’s waiting and what comes next.',
  },
  preparing: {
    title: 'Getting your brief ready',
    message: 'Dayfold is still sorting your latest mail. Your brief appears here when that’s done.',
  },
  summary: {
    matters_zero: 'No email needs you right now',
    matters_one: '1 email matters today',
    matters_other: '{{count}} emails matter today',
    waiting_zero: '{{matters}}.',
    waiting_one: '{{matters}} and 1 thing is waiting.',
    waiting_other: '{{matters}} and {{count}} things are waiting.',
    freeTime: '{{workload}} You’re free from {{start}} to {{end}}.',
  },
  matters: {
    title: 'Matters',
    empty: 'Nothing in your inbox needs you.',
    action: {
      approve_draft: 'draft ready',
      reschedule: 'ready to move',
      book: 'ready to book',
    },
  },
  waiting: {
    title: 'Waiting',
    empty: 'No late promises or open questions.',
    question_one: '{{name}} · no answer for 1 day',
    question_other: '{{name}} · no answer for {{count}} days',
    doneLabel: 'Done: {{content}}',
  },
  next: {
    title: 'Next',
    empty: 'Nothing more today or tomorrow.',
    attendees: '{{count}}\u00A0people',
    join: 'Join',
    joinLabel: 'Join {{title}}',
  },
  alert: {
    title: 'Your daily brief is ready',
    body: 'See what matters, what’s waiting and what comes next.',
    undetermined: { message: 'Get an alert when your brief is ready.', action: 'Turn on' },
    denied: {
      message: 'Notifications are off, so there’s no daily alert.',
      action: 'Open settings',
    },
  },
};
