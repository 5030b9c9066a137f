export const billing = {
  tiers: { none: 'Free', starter: 'Starter', worklife: 'Work-Life Balance' },
  features: {
    oneAccount: 'One account, sorted by priority',
    dayAndBrief: 'Your day and your daily brief',
    twoAccounts: 'Two accounts in one inbox',
    unlimitedDrafts: 'Unlimited drafts in your voice',
    starter: 'Everything in Starter',
    scheduler: 'Scheduler books and moves meetings',
    focusProtector: 'Focus Protector keeps time for deep work',
    teams: 'Team policies and team insights',
  },
  paywall: {
    reasons: {
      default: {
        title: 'Get more of your day back',
        message: 'Choose the plan that fits. Change or cancel it at any time.',
      },
      tier_limit_accounts: {
        title: 'Bring every inbox along',
        message: 'The free plan covers one account and 20 drafts a month.',
      },
      tier_limit_drafts: {
        title: 'Keep the drafts coming',
        message: 'You’ve used this month’s free drafts. Both plans have no limit.',
      },
      tier_limit_scheduling: {
        title: 'Let Dayfold find the time',
        message: 'Booking, moving and protecting time come with Work-Life Balance.',
      },
      tier_limit_teams: {
        title: 'Bring your team along',
        message: 'Creating a team and setting its policies come with Work-Life Balance.',
      },
    },
    restore: 'Restore purchases',
    restoring: 'Restoring…',
    periods: { month: 'Monthly', year: 'Yearly' },
    yearlySaving: 'Yearly · save {{percent}}%',
    perPeriod: { month: '/month', year: '/year' },
    subscribe: { month: 'Subscribe for {{price}} a month', year: 'Subscribe for {{price}} a year' },
    currentPlan: 'Your current plan',
    renewal: {
      month: 'Renews each month until you cancel in your store settings.',
      year: 'Renews each year until you cancel in your store settings.',
    },
    terms: 'Terms',
    privacy: 'Privacy',
    failed: 'The purchase didn’t go through. Check your payment method in the store and try again.',
    unconfirmed:
      'Your purchase is safe, but isn’t confirmed yet. Dayfold tries again when you next open it.',
    nothingToRestore: 'The store has no active subscription to restore.',
    changeDeferred: 'Your plan changes when it next renews',
  },
  billedByOtherStore:
    'Your plan was bought in another app store. Change or cancel it there, so you don’t pay twice.',
  activated: 'You’re on {{tier}}',
  subscription: {
    title: 'Subscription',
    plan: 'Your plan',
    status: {
      active: 'Active',
      trial: 'Trial',
      past_due: 'Payment due',
      cancelled: 'Cancelled',
      expired: 'Ended',
    },
    renews: { month: 'Renews monthly, next on {{date}}', year: 'Renews yearly, next on {{date}}' },
    ends: 'Yours until {{date}}',
    pastDue: 'Your last payment failed. Update your payment method in the store.',
    expired: 'Your subscription has ended. Nothing was deleted.',
    drafts: 'Drafts this month',
    draftUsage: '{{usedCount}} of {{limit}}',
    draftReset: 'Starts again on {{date}}. Replies you write yourself don’t count.',
    seePlans: 'See plans',
    changePlan: 'Change plan',
    manage: 'Manage or cancel in the store',
  },
};
