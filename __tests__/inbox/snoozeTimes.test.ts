import { TZDate } from '@date-fns/tz';
import { listSnoozePresets } from '../../src/utils/snoozeTimes';

function getPresetTimes(now: string) {
  const presets = listSnoozePresets(new TZDate(now, 'Europe/Berlin'), '08:30');
  return Object.fromEntries(presets.map(({ key, until }) => [key, until.toISOString()]));
}

it('offers later today, tomorrow and next Monday in the user’s time zone', () => {
  expect(getPresetTimes('2027-01-12T09:41:00Z')).toEqual({
    laterToday: '2027-01-12T14:00:00.000+01:00',
    tomorrow: '2027-01-13T08:30:00.000+01:00',
    nextWeek: '2027-01-18T08:30:00.000+01:00',
  });
});

it('omits later today in the late evening', () => {
  expect(getPresetTimes('2027-01-12T21:00:00Z').laterToday).toBeUndefined();
});

it('keeps the local time across a daylight-saving change', () => {
  expect(getPresetTimes('2027-03-27T12:00:00Z').tomorrow).toBe('2027-03-28T08:30:00.000+02:00');
});
