import { createTagInvalidator } from './tagInvalidator';

jest.useFakeTimers();

it('flushes the events of one transaction together', () => {
  const onFlush = jest.fn();
  const invalidator = createTagInvalidator(onFlush);

  invalidator.invalidateTags(['Order']);
  invalidator.invalidateTags(['Notice']);
  jest.advanceTimersByTime(10);

  expect(onFlush.mock.calls).toEqual([[['Order', 'Notice']]]);
});

it('flushes a one-second burst of 200 events three times', () => {
  const onFlush = jest.fn();
  const invalidator = createTagInvalidator(onFlush);

  for (let eventIndex = 0; eventIndex < 200; eventIndex += 1) {
    invalidator.invalidateTags(['Order']);
    jest.advanceTimersByTime(5);
  }
  jest.runAllTimers();

  expect(onFlush).toHaveBeenCalledTimes(3);
});

it('flushes nothing after it is stopped', () => {
  const onFlush = jest.fn();
  const invalidator = createTagInvalidator(onFlush);

  invalidator.invalidateTags(['Order']);
  invalidator.stop();
  jest.runAllTimers();

  expect(onFlush).not.toHaveBeenCalled();
});
