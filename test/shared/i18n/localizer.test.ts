import { de } from '../../../src/shared/i18n/de';
import { en } from '../../../src/shared/i18n/en';
import { getLocalizer } from '../../../src/shared/i18n/localizer';

function listPlaceholders(texts) {
  return typeof texts === 'string'
    ? (texts.match(/{{.+?}}/g) ?? []).sort()
    : Object.fromEntries(
        Object.entries(texts).map(([key, value]) => [
          key,
          listPlaceholders(value),
        ]),
      );
}

test('each German text has the placeholders of its English text', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  const texts = [1, 2_000].map(count =>
    getLocalizer('de').t('study.cycleCount', { count }),
  );
  Intl.PluralRules = PluralRules;

  expect(texts).toEqual(['1 Zyklus', '2.000 Zyklen']);
});

test.each(['$t(common.back)', '{{name}}', '<b>&</b>', '$&'])(
  'the name %s is inserted unchanged',
  name => {
    expect(getLocalizer('en').t('common.deleteItem', { name })).toBe(
      `Delete ${name}`,
    );
  },
);
