import {expect, test} from 'vitest';
import {phoneSchema, validateBirthDate} from '../src/profile/fields';

test.for([
  [' +353 85 123 4567 ', '+353851234567'],
  ['(415) 555-0132', '4155550132'],
  ['06.12.34.56.78', '0612345678'],
  ['030/123 456–78', '03012345678'],
  ['+44 (0) 20 7946 0958', '+442079460958'],
  ['(+44) 20 7946 0958', '+442079460958'],
  ['\u202a+1\u00a0415\u2011555\u20110132\u202c', '+14155550132'],
  ['０９０－１２３４－５６７８', '09012345678'],
  ['  ', null],
])('reads the phone number %j as %j', ([text, expected]) => {
  expect(phoneSchema.parse(text)).toBe(expected);
});

test.for([
  '12345',
  '1234567890123456',
  '085 CALL ME',
  '085+1234567',
  '555 0132 ext. 4',
])('refuses the phone number %j', text => {
  expect(phoneSchema.safeParse(text).error.issues[0].message).toContain(
    '6 to 15 digits',
  );
});

test.for([
  ['1992-02-29', undefined],
  ['1992--05', 'Choose a day, month and year that make a real date.'],
  ['1991-02-29', 'Choose a day, month and year that make a real date.'],
  ['2027-01-07', 'Choose a date in the past.'],
])('the message for the birth date %s is %j', ([birthDate, expected]) => {
  expect(validateBirthDate(birthDate, '2027-01-07')).toBe(expected);
});
