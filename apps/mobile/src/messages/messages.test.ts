import { catalogues, inHebrew, setLanguage, t } from '.';

const placeholders = (text) => [...new Set(text.match(/{{\w+}}/g))].sort();
/** Languages differ in which plural forms they have. */
const outline = (catalogue) =>
  Object.fromEntries(
    Object.entries(catalogue)
      .filter(([id]) => !/_(zero|one|two|few|many)$/.test(id))
      .map(([id, text]) => [id, text !== '' && placeholders(text)]),
  );

afterEach(() => setLanguage('he'));

test.each(Object.keys(catalogues).filter((code) => code !== 'he'))(
  '%s has every message, with the same values in it',
  (code) => {
    expect(outline(catalogues[code])).toEqual(outline(catalogues.he));
    expect(Object.values(outline(catalogues[code]))).not.toContain(false);
  },
);

test('counts take their plural form, and a message for an employer stays Hebrew', () => {
  expect([1, 2, 20].map((count) => t('count.shifts', { count }))).toEqual([
    'משמרת אחת',
    '2 משמרות',
    '20 משמרות',
  ]);
  setLanguage('en');
  expect([inHebrew(() => t('save')), t('save')]).toEqual(['שמירה', 'Save']);
});

test("a worker's text is never read as a message", () => {
  const workplace = '$t(save) {{workplace}} <b>& $&';
  expect(t('clock.inAt', { workplace })).toBe(`כניסה: ${workplace}`);
});
