import * as fc from 'fast-check';
import { formatAmountInput, formatMoney, getMaxAmountMinor } from './currency';
import { describeAmountFault, parseAmount } from './parseAmount';

const british = { languageTag: 'en-GB', decimalSeparator: '.' };
const german = { languageTag: 'de-DE', decimalSeparator: ',' };
const french = { languageTag: 'fr-FR', decimalSeparator: ',' };
const locales = [british, german, french];

describe.each(locales)('parseAmount in $languageTag', (locale) => {
  it.each([
    ['12,50', 1250],
    ['12.5', 1250],
    ['£12.50', 1250],
    [' 12 ', 1200],
    ['1,234.56', 123456],
    ['1.234,56', 123456],
    ['1 234,56', 123456],
    ['1\u202f234,56 £', 123456],
    ["1'234.56", 123456],
    ['1,23,456.00', 12345600],
    ['12.50 gbp', 1250],
    ['.5', 50],
    ['12.', 1200],
    ['19.99', 1999],
    ['１２．５', 1250],
    ['١٢٫٥', 1250],
    ['1,000,000.00', 100_000_000],
    ['1.000.000', 100_000_000],
  ])('reads %j as %i', (text, amountMinor) => {
    expect(parseAmount(text, 'GBP', locale)).toEqual({ amountMinor });
  });

  it.each([
    ['', 'empty'],
    ['0', 'not_positive'],
    ['0,00', 'not_positive'],
    ['-5', 'not_positive'],
    ['£−5', 'not_positive'],
    ['12.3456', 'too_many_decimals'],
    ['0.001', 'too_many_decimals'],
    ['1,000,000.01', 'too_large'],
    ['9'.repeat(400), 'too_large'],
    ['€12', 'other_currency'],
    ['12 USD', 'other_currency'],
    ['twelve', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['12k', 'not_a_number'],
    ['12 50', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['12,34.56', 'not_a_number'],
    ['1,234.567,8', 'not_a_number'],
  ])('refuses %j as %s', (text, fault) => {
    expect(parseAmount(text, 'GBP', locale)).toEqual({ fault });
  });

  it('reads back any amount that the form prefills', () => {
    fc.assert(
      fc.property(fc.constantFrom('GBP', 'JPY', 'KWD'), fc.nat(), (currency, seed) => {
        const amountMinor = 1 + (seed % getMaxAmountMinor(currency));
        const text = formatAmountInput(amountMinor, currency, locale.decimalSeparator);
        expect(parseAmount(text, currency, locale)).toEqual({ amountMinor });
      }),
    );
  });

  it('reads back any amount that the app displays', () => {
    fc.assert(
      fc.property(fc.constantFrom('GBP', 'EUR', 'JPY', 'KWD', 'HUF'), fc.nat(), (currency, seed) => {
        const amountMinor = 1 + (seed % getMaxAmountMinor(currency));
        expect(parseAmount(formatMoney(amountMinor, currency, locale.languageTag), currency, locale)).toEqual(
          { amountMinor },
        );
      }),
    );
  });
});

describe('one separator before three digits', () => {
  it.each([
    ['1,234', 'GBP', british, { amountMinor: 123400 }],
    ['1.234', 'GBP', british, { fault: 'too_many_decimals' }],
    ['1.234', 'EUR', german, { amountMinor: 123400 }],
    ['1,234', 'EUR', german, { fault: 'too_many_decimals' }],
    ['1.234', 'EUR', french, { fault: 'ambiguous' }],
    ['¥1,234', 'JPY', british, { amountMinor: 1234 }],
    ['1.234', 'KWD', british, { amountMinor: 1234 }],
    ['1,234', 'KWD', british, { fault: 'ambiguous' }],
    ['1,234', 'KWD', german, { amountMinor: 1234 }],
  ])('reads %j in %s for %j as %j', (text, currency, locale, expected) => {
    expect(parseAmount(text, currency, locale)).toEqual(expected);
  });
});

describe('describeAmountFault', () => {
  it.each([
    ['too_many_decimals', 'JPY', 'JPY has no decimals. Enter a whole amount.'],
    ['too_many_decimals', 'KWD', 'Too many decimals: KWD has 3. Type it like 12.500.'],
    ['too_large', 'GBP', 'The amount can’t be more than £1,000,000.00.'],
  ])('names the cause of %s in %s', (fault, currency, expected) => {
    expect(describeAmountFault(fault, currency, british)).toBe(expected);
  });
});
