import { agents } from './agents';
import { billing } from './billing';
import { brief } from './brief';
import { common } from './common';
import { compose } from './compose';
import { day } from './day';
import { errors } from './errors';
import { inbox } from './inbox';
import { insights } from './insights';
import { memory } from './memory';
import { onboarding } from './onboarding';
import { queue } from './queue';
import { review } from './review';
import { search } from './search';
import { settings } from './settings';
import { team } from './team';
import { thread } from './thread';

export const en = {
  agents,
  billing,
  brief,
  common,
  compose,
  day,
  errors,
  inbox,
  insights,
  memory,
  onboarding,
  queue,
  review,
  search,
  settings,
  team,
  thread,
};
