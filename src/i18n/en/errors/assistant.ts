export const assistantErrors = {
  invalid_sender_pattern: 'Enter one address like name@example.com, or a domain like example.com.',
  memory_item_not_found: 'Dayfold has already forgotten this.',
  sender_rule_limit: 'This list is full. Remove a sender to add another.',
  sender_rule_not_found: 'This sender has already been removed.',
};
