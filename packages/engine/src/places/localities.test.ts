import { localitiesNamed, nearestLocality, searchLocalities } from '..';

test.each([
  ['5000', '5000'],
  ['תל אביב יפו', '5000'],
  ['קרית גת', '2630'],
  ['פתח תקוה', '7900'],
  ['Eilat', '2600'],
  ['Beersheba', '9000'],
  ['Bnei Brak', '6100'],
  ['Petah Tikva', '7900'],
  ['Rishon Lezion', '8300'],
  ['Kiryat Shmona', '2800'],
  ['Ashkelon', '7100'],
])('%s is locality %s', (typed, code) => {
  expect(localitiesNamed(typed)).toMatchObject([{ code }]);
});

test.each(['Paris', 'Rome', '', 'eee!eyi'])('"%s" is no locality', (typed) => {
  expect(localitiesNamed(typed)).toEqual([]);
});

test('a search puts the whole name first, and then the larger place', () => {
  expect(
    searchLocalities('יבנה')
      .slice(0, 3)
      .map(({ nameHe }) => nameHe),
  ).toEqual(['יבנה', 'גן יבנה', 'קבוצת יבנה']);
});

test.each([
  ['the Old City', 31.777, 35.234],
  ['western Gilo', 31.733, 35.177],
  ['Har Homa', 31.721, 35.227],
  ['southern Arnona', 31.744, 35.22],
  ['East Talpiot', 31.749, 35.237],
  ['Kiryat Menachem', 31.758, 35.164],
  ['Har Nof', 31.787, 35.171],
  ['western Ramot', 31.814, 35.181],
  ['Neve Yaakov', 31.842, 35.253],
  ['Atarot', 31.862, 35.215],
  ['Kafr Aqab', 31.879, 35.224],
])('a fix in %s is in Jerusalem', (_, lat, lon) => {
  expect(nearestLocality(lat, lon).code).toBe('3000');
});

test.each([
  ['Mevasseret Ziyyon', 31.806, 35.157],
  ["Ma'ale Adummim", 31.773, 35.297],
  ['Ramat Rahel', 31.7395, 35.2187],
  ['Tel Aviv-Yafo', 32.08, 34.78],
  [undefined, 40.71, -74.01],
])('a fix is placed in %s', (name, lat, lon) => {
  expect(nearestLocality(lat, lon)?.nameEn).toBe(name);
});
