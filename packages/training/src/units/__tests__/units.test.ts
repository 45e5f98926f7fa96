import {
  formatClock,
  formatLoad,
  formatPace,
  formatVolume,
  fromKg,
  parseClock,
  parseDecimal,
  toKg,
} from '..';

test('135 lb is still 135 lb after ten saves', () => {
  let pounds = 135;
  for (let save = 0; save < 10; save++) pounds = fromKg(toKg(pounds, 'lb'), 'lb');
  expect(pounds).toBe(135);
});

test('11.25 kg is shown as typed', () => {
  expect(formatLoad(toKg(11.25, 'kg'), 'kg')).toBe('11.25 kg');
});

test('volume is rounded and grouped', () => {
  expect(formatVolume(1234567.6, 'kg')).toBe('1,234,568 kg');
});

test('5 km in 24:58 is a pace of 5:00, never 4:60', () => {
  expect(formatPace((24 * 60 + 58) / 5, 'km')).toBe('5:00');
});

test('a run with no distance has no pace', () => {
  expect(formatPace(600 / 0, 'km')).toBe('–');
});

test('the clock shows hours once there are any', () => {
  expect(formatClock(3845)).toBe('1:04:05');
});

test.each([
  ['42,5', 42.5],
  [' 42.5 ', 42.5],
  [',5', 0.5],
  ['0', 0],
  ['', null],
  ['4o', null],
  ['-5', null],
  ['1.2.3', null],
])('the typed number "%s" reads as %s', (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

test.each([
  ['25', 1500],
  ['24:58', 1498],
  ['24.58', 1498],
  ['1:02:05', 3725],
  ['24:75', null],
  ['24.5', null],
])('the typed time "%s" reads as %s seconds', (text, seconds) => {
  expect(parseClock(text)).toBe(seconds);
});
