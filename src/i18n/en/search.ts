export const search = {
  label: 'Search mail',
  clear: 'Clear search',
  people: 'People',
  frequentPeople: 'People you write to',
  messages: 'Mail',
  toPrefix: 'To ',
  range: 'Search reaches back to {{date}}.\nOlder mail is in Gmail or Outlook.',
  nextPageFailed: 'More results didn’t load.',
  intro: {
    title: 'Search all your accounts',
    message: 'Type a name, an address or any word. Sent and archived mail is included.',
  },
  noResults: {
    title: 'No mail found',
    message: 'Check the spelling or try fewer words.',
  },
  offline: {
    banner: 'Offline. Search needs a connection.',
    cachedResults: 'Offline. These results may be out of date.',
  },
};
