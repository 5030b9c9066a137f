export const dayErrors = {
  calendar_required: 'Connect an account with a calendar first.',
  commitment_not_schedulable: 'This promise is no longer open.',
  date_crosses_occurrence:
    'Outlook can only move this to a day between the previous and the next in its series.',
  date_in_past: 'That date has passed. Choose today or later.',
  date_too_far_ahead: 'Choose a date within the next 90 days.',
  event_not_found: 'This event is no longer on your calendar.',
  event_not_movable: 'This event can’t be moved any more.',
  invalid_focus_duration: 'Focus time lasts from 30 minutes to 4 hours.',
  invalid_meeting_duration: 'A meeting lasts from 5 minutes to 8 hours.',
  proposal_already_accepted: 'This time is already booked.',
  proposal_expired: 'That time is no longer on offer. Nothing was booked.',
  proposal_not_found: 'This proposal is no longer available.',
  proposal_undo_too_late: 'Too late to undo. It’s already on your calendar.',
};
