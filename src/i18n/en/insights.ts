export const insights = {
  title: 'Insights',
  saved_zero: 'Saved this week',
  saved_one: 'Saved last week',
  saved_other: 'Saved {{count}} weeks ago',
  comparison: {
    more: '{{duration}} more',
    less: '{{duration}} less',
    same: 'No change',
    lastWeek: 'Last week {{duration}}',
  },
  chart: {
    label: 'Hours saved per week',
    barLabel_one: '{{week}}: 1 hour saved',
    barLabel_other: '{{week}}: {{count}} hours saved',
    currentWeek: 'This week',
  },
  firstWeek: {
    title: 'Your chart starts here',
    message: 'Each week adds a bar, so you can watch the time add up.',
    action: 'Go to my inbox',
  },
  breakdown: 'Where it came from',
  emptyBreakdown: 'Where it will come from',
  actions: {
    triage: {
      title: 'Sorting',
      count_zero: 'No emails ranked',
      count_one: '1 email ranked',
      count_other: '{{count}} emails ranked',
      rate: '{{minutes}} min per email ranked',
    },
    draft: {
      title: 'Drafts',
      count_zero: 'None approved',
      count_one: '1 approved',
      count_other: '{{count}} approved',
      rate: '{{minutes}} min per draft approved',
    },
    schedule: {
      title: 'Scheduling',
      count_zero: 'No proposals accepted',
      count_one: '1 proposal accepted',
      count_other: '{{count}} proposals accepted',
      rate: '{{minutes}} min per proposal accepted',
    },
    brief: {
      title: 'Briefs',
      count_zero: 'None read',
      count_one: '1 read',
      count_other: '{{count}} read',
      rate: '{{minutes}} min per brief read',
    },
  },
  estimate: {
    title: 'How we estimate this',
    introduction:
      'This is an estimate, not a stopwatch. Each thing Dayfold does for you counts as a fixed number of minutes.',
    footnote:
      'Each email, draft, proposal and brief counts once. A send that you undo, or that fails, counts for nothing. Weeks run Monday to Sunday in your time zone.',
  },
};
