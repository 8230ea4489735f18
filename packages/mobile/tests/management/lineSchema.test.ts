// The line form's rules and the values that it sends.
import fc from 'fast-check';

import { createWholeNumberSchema } from '../../src/helpers/fieldSchemas';
import { type LineFormValues, lineSchema, NEW_LINE_VALUES } from '../../src/helpers/lineSchema';

const VALID_VALUES: LineFormValues = {
  ...NEW_LINE_VALUES,
  neighbourhood: ' المنصور ',
  start: { lat: 33.315, lng: 44.345 },
  destinationName: 'جامعة بغداد',
  destination: { lat: 33.273, lng: 44.379 },
  driverId: 1,
  vehicleId: 2,
  vehicleSeatCount: 11,
  capacity: '١١',
  priceIqd: '75,000',
};

test('typed values become the request body', () => {
  const body = lineSchema.parse(VALID_VALUES);

  expect(body).toMatchObject({ neighbourhood: 'المنصور', capacity: 11, priceIqd: 75000 });
  expect(body).not.toHaveProperty('vehicleSeatCount');
});

test.each<[keyof LineFormValues, Partial<LineFormValues>]>([
  ['neighbourhood', { neighbourhood: '  ' }],
  ['start', { start: null }],
  ['destination', { destination: { lat: 33.3151, lng: 44.3451 } }],
  ['returnTime', { returnTime: '07:00' }],
  ['operatingDays', { operatingDays: [] }],
  ['driverId', { driverId: null }],
  ['capacity', { capacity: '12' }],
  ['priceIqd', { priceIqd: '75' }],
])('an invalid %s is reported at that field', (field, overrides) => {
  const { error } = lineSchema.safeParse({ ...VALID_VALUES, ...overrides });

  expect(error?.issues.map(issue => issue.path[0])).toEqual([field]);
});

test('a number is accepted exactly within its range, in Arabic-Indic digits too', () => {
  const schema = createWholeNumberSchema(10, 50);
  fc.assert(
    fc.property(fc.nat(100), value => {
      const text = String(value).replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]);
      expect(schema.safeParse(text).data).toBe(value >= 10 && value <= 50 ? value : undefined);
    }),
    { seed: 1 },
  );
});
