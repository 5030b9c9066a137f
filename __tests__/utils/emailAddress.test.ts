import * as v from 'valibot';
import { emailAddressSchema } from '../../src/utils/emailAddress';

it('trims and lower-cases an address', () => {
  expect(v.parse(emailAddressSchema, ' Alex@Northwind.example ')).toBe('alex@northwind.example');
});

it.each(["niall.o'connor@acme.example", 'sam+news@mail.example.org'])('accepts %s', address => {
  expect(v.is(emailAddressSchema, address)).toBe(true);
});

it.each(['alex@northwind', 'alex..morgan@northwind.example', 'a@acme.example, b@acme.example'])(
  'rejects %s',
  address => {
    expect(v.is(emailAddressSchema, address)).toBe(false);
  },
);
