import { formatDay, formatNumber } from '../format';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US@posix', decimalSeparator: null }],
}));

it('writes numbers and dates where the browser names a locale that Intl refuses', () => {
  expect([formatNumber(1234.56), formatDay('2020-03-01')]).toEqual(['1,234.6', 'Mar 1, 2020']);
});
