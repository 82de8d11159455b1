import { createHistory } from '@/domain/history';
import { DEFAULT_STYLE } from '@/domain/style';
import { reduceStyleHistory } from './styleHistory';

const changeWidth = (outlineWidth) => ({
  type: 'change',
  fields: { outlineWidth },
  group: 'width',
});

function applyActions(...actions) {
  return actions.reduce(reduceStyleHistory, { ...createHistory(DEFAULT_STYLE), openGroup: null });
}

test('one drag is one undo step', () => {
  const history = applyActions(changeWidth(1), changeWidth(2), changeWidth(3), { type: 'undo' });

  expect(history.present).toEqual(DEFAULT_STYLE);
});

test('a second drag is another undo step', () => {
  const history = applyActions(changeWidth(1), { type: 'closeGroup' }, changeWidth(2), {
    type: 'undo',
  });

  expect(history.present.outlineWidth).toBe(1);
});

test('a change after an undo does not overwrite the restored style', () => {
  const history = applyActions(changeWidth(1), { type: 'undo' }, changeWidth(2));

  expect(history).toMatchObject({ past: [DEFAULT_STYLE], future: [] });
});

test('a change to the same value adds no undo step', () => {
  expect(applyActions(changeWidth(0)).past).toEqual([]);
});
