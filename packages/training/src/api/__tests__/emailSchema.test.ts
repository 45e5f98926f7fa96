import { emailSchema } from '../account';

test.each(['r&d@example.com', "o'lifter+gym@example.co.uk", 'me@example.xn--p1ai'])(
  '%s is an address',
  (address) => {
    expect(emailSchema.parse(address)).toBe(address);
  },
);

test.each(['first.last@gmail', 'a@example.com, b@example.com', 'me@example..com'])(
  '%s is not',
  (text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  },
);
