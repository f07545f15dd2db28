import { inWholeMinutes } from './hourParts';

test.each([
  { seconds: [17_620, 7_580, 3_600], minutes: [294, 126, 60] },
  { seconds: [100, 100, 100], minutes: [2, 2, 1] },
  { seconds: [119], minutes: [1] },
])('parts of $seconds seconds show as minutes that add up', ({ seconds, minutes }) => {
  const shown = inWholeMinutes(seconds.map((length) => ({ seconds: length })));
  expect(shown.map((part) => part.seconds / 60)).toEqual(minutes);
});
