import { createHistory, pushState, redoStep, undoStep } from './history';

test('undo returns to the previous state', () => {
  expect(undoStep(pushState(createHistory('a'), 'b')).present).toBe('a');
});

test('redo reverses an undo', () => {
  expect(redoStep(undoStep(pushState(createHistory('a'), 'b'))).present).toBe('b');
});

test('a new state after an undo clears the redo steps', () => {
  const history = pushState(undoStep(pushState(createHistory('a'), 'b')), 'c');

  expect(redoStep(history).present).toBe('c');
});

test('undo goes back at most 30 steps', () => {
  const states = Array.from({ length: 40 }, (_, index) => index + 1);
  const history = states.reduce(pushState, createHistory(0));

  expect(states.reduce(undoStep, history).present).toBe(10);
});
