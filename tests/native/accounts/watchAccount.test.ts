import { watchAccount } from '@/state/watchAccount';

test('a profile that the first listener missed is found by a second', () => {
  jest.useFakeTimers();
  const profile = { id: 'grace', practiceId: null };
  const answers = [null, profile];
  const stopListening = jest.fn();
  const database = {
    watch(_source, observer) {
      observer.next({ data: answers.shift(), fromCache: false });
      return stopListening;
    },
  };
  const next = jest.fn();

  const stop = watchAccount(database, 'grace', { next });
  jest.runAllTimers();
  stop();

  expect(next.mock.calls).toEqual([[null], [{ profile, staff: null }]]);
  expect(stopListening).toHaveBeenCalledTimes(2);
});
