import { expect, test } from 'vitest';
import { samplesAsCsv } from './csv';

test('text stays text in a spreadsheet, and a negative number stays a number', () => {
  expect(samplesAsCsv([{ at: 0, value: -4.5 }], 'temp', '=SUM(1,"2")')).toBe(
    'time,key,value,unit\r\n1970-01-01T00:00:00.000Z,temp,-4.5,"\'=SUM(1,""2"")"',
  );
});
