import { allowedFor, distanceFrom } from '../testing/compare';
import { workedMonths } from '../testing/workedMonths';

test.each(workedMonths)('$name', (worked) => {
  const { seconds, agorot } = distanceFrom(worked);
  expect(seconds).toBeLessThanOrEqual(allowedFor(worked).seconds);
  expect(agorot).toBeLessThanOrEqual(allowedFor(worked).agorot);
});
