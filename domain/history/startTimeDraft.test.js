import { toTimestamp } from '../../utils/calendar';
import { createStartTimeDraft, parseStartTimeDraft } from './startTimeDraft';

const DRAFT = { day: '2027-01-15', hour: '4', minute: '30', period: 'PM' };

const parseDraft = (changes) =>
  parseStartTimeDraft({ ...DRAFT, ...changes }, toTimestamp('2027-01-15 17:00'));

test.each(['00:00', '00:30', '09:05', '12:00', '12:59', '23:59'])(
  'an unedited draft of %s keeps its time',
  (time) => {
    const localStartTime = `2027-01-14 ${time}`;
    expect(parseDraft(createStartTimeDraft(localStartTime))).toEqual({ localStartTime });
  },
);

test('a leading zero is optional', () => {
  expect(parseDraft({ hour: '04', minute: '5' })).toEqual({ localStartTime: '2027-01-15 16:05' });
});

test.each([
  [{ hour: '' }, 'invalidHour'],
  [{ hour: '0' }, 'invalidHour'],
  [{ hour: '13' }, 'invalidHour'],
  [{ minute: '' }, 'invalidMinute'],
  [{ minute: '60' }, 'invalidMinute'],
  [{ minute: '-1' }, 'invalidMinute'],
  [{ hour: '5', minute: '01' }, 'futureTime'],
])('%j is refused as %s', (changes, errorCode) => {
  expect(parseDraft(changes)).toEqual({ errorCode });
});
