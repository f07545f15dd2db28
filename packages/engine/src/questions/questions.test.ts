import { answerQuestion, questionsFor } from '..';
import { JOB, LATER, earned, roster, slipOf, worker, workplace } from '../testing/worker';

const asked = (records, id = JOB, month = '2027-01') => questionsFor(records, id, month, LATER);
const ids = (questions) => questions.map(({ id }) => id);
const amountsOf = (id, questions) =>
  questions.find((question) => question.id === id).answers.map(({ amount }) => amount);

test('one simple job is asked nothing, even on early Sunday mornings in summer', () => {
  expect(asked(worker(roster('2027-07-01', '2027-07-31', '06:00 14:00')), JOB, '2027-07')).toEqual(
    [],
  );
});

test.each([
  ['restDay', '2027-01-09 08:00 14:00', [36_000, 24_000, 24_000]],
  ['restEnd', '2027-01-09 20:00 02:00', [24_000, 36_000, 36_000]],
  ['restOvertime', '2027-01-08 19:00 07:00', [84_000, 80_000]],
  // Pension on 414.00 or on 344.00.
  ['pensionBase', '2027-01-05 08:00 18:00', [37_148, 37_568]],
])('%s is asked after %s, with each amount', (id, text, amounts) => {
  expect(amountsOf(id, asked(worker([text])))).toEqual(amounts);
});

test('an answer becomes a term, and neither it nor "I don\'t know" is asked again', () => {
  const records = worker(['2027-01-08 19:00 07:00']);
  const question = asked(records).find(({ id }) => id === 'restOvertime');
  const [added, unsure] = [question.answers[1], null].map((answer) => ({
    ...records,
    workplaces: [answerQuestion(records.workplaces[0], question.id, answer)],
  }));
  expect([slipOf(added).gross, slipOf(unsure).gross]).toEqual([80_000, 84_000]);
  expect([...ids(asked(added)), ...ids(asked(unsure))]).not.toContain('restOvertime');
});

test('of two jobs the smaller is asked whether it is the main one, and the larger if it is', () => {
  const jobs = (terms) =>
    worker(
      [
        earned('2027-01', 6000),
        workplace({ pensionRate: 0, ...terms }, { id: 'small' }),
        earned('2027-01', 1000, 'small'),
      ],
      { terms: { pensionRate: 0 } },
    );
  expect(asked(jobs())).toEqual([]);
  expect(amountsOf('secondJob', asked(jobs(), 'small'))).toEqual([95_730, 40_830]);
  expect(ids(asked(jobs({ taxRole: 'main' })))).toEqual(['secondJob']);
  expect(asked(jobs({ taxRole: 'second' }))).toEqual([]);
});
