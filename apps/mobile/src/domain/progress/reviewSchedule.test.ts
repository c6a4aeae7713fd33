import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { scheduleReview, type ReviewCard } from './reviewSchedule';

function getDueTime(answers: [localTime: string, isCorrect: boolean][]): Date {
  let card: ReviewCard | null = null;
  for (const [localTime, isCorrect] of answers) {
    card = scheduleReview(card, isCorrect, new Date(`2027-${localTime}`));
  }
  return new Date(card!.dueAt);
}

test('an item answered correctly five times in one lesson is due in two days', () => {
  const minutes = ['00', '02', '05', '20', '55'];
  expect(getDueTime(minutes.map(minute => [`01-08T10:${minute}`, true]))).toEqual(
    new Date('2027-01-10T00:00'),
  );
});

test('a lesson that crosses midnight counts as one review', () => {
  expect(
    getDueTime([
      ['01-08T23:58', true],
      ['01-09T00:02', true],
    ]),
  ).toEqual(new Date('2027-01-11T00:00'));
});

test('a new item that was missed and then answered is due the next day', () => {
  expect(
    getDueTime([
      ['01-08T10:00', false],
      ['01-08T10:02', true],
    ]),
  ).toEqual(new Date('2027-01-09T00:00'));
});

test('a miss just before midnight is not due until the morning', () => {
  expect(getDueTime([['01-08T23:58', false]])).toEqual(new Date('2027-01-09T07:58'));
});

test('a well-known item that is missed is due the next day', () => {
  expect(
    getDueTime([
      ['01-01T10:00', true],
      ['01-03T10:00', true],
      ['02-01T10:00', true],
      ['06-01T10:00', false],
    ]),
  ).toEqual(new Date('2027-06-02T00:00'));
});

test('a clock that was set back does not fail the answer', () => {
  expect(
    getDueTime([
      ['06-01T10:00', true],
      ['01-08T10:00', true],
    ]),
  ).toEqual(new Date('2027-01-10T00:00'));
});

test('intervals grow with each correct review', () => {
  let card = scheduleReview(null, true, new Date('2027-01-01T00:00'));
  const intervals: number[] = [];
  while (intervals.length < 3) {
    intervals.push(differenceInCalendarDays(card.dueAt, card.lastSeenAt));
    card = scheduleReview(card, true, new Date(card.dueAt));
  }
  expect(intervals).toEqual([2, 11, 46]);
});
