import { expect, test } from '@jest/globals';
import { createObservable } from './observable.ts';
import { runWhileFocused } from './screen-focus.ts';

function startRecordedEffect(isFocused) {
  const focus = createObservable(isFocused);
  const events = [];
  const stop = runWhileFocused(focus, () => {
    events.push('start');
    return () => events.push('stop');
  });
  return { focus, events, stop };
}

test('an effect stops when the screen is covered and starts again when it is shown', () => {
  const { focus, events } = startRecordedEffect(true);
  focus.setValue(false);
  focus.setValue(true);
  expect(events).toEqual(['start', 'stop', 'start']);
});

test('an effect does not start on a covered screen', () => {
  expect(startRecordedEffect(false).events).toEqual([]);
});

test('a stopped effect ignores later changes of focus', () => {
  const { focus, events, stop } = startRecordedEffect(true);
  stop();
  focus.setValue(false);
  focus.setValue(true);
  expect(events).toEqual(['start', 'stop']);
});
