import { getAnnualSavingPercent } from './getAnnualSavingPercent';

const buildProduct = (plan, price) => ({ plan, price, displayPrice: String(price) });

test('the saving is rounded down, so it is never overstated', () => {
  expect(getAnnualSavingPercent([buildProduct('annual', 12.1), buildProduct('monthly', 2)])).toBe(
    49,
  );
});

test('there is no saving if the annual plan costs twelve monthly payments', () => {
  expect(
    getAnnualSavingPercent([buildProduct('annual', 24), buildProduct('monthly', 2)]),
  ).toBeNull();
});

test('there is no saving if the store sells only one plan', () => {
  expect(getAnnualSavingPercent([buildProduct('annual', 24)])).toBeNull();
});
