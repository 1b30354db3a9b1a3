import { emailFormSchema } from './accountSchemas';

test.each(['jo@gmail.com.', 'jo@gmail..com', 'jo.@gmail.com', 'jo,smith@gmail.com', 'jo@gmail'])(
  'the mistyped address %s gets the form’s own message',
  (email) => {
    const { error } = emailFormSchema.safeParse({ email });

    expect(error?.issues[0].message).toBe('Enter an email address, like you@example.com.');
  },
);

test.each(['jo.smith+kids@mail.example.co.uk', 'josé@example.com', "o'neil@example.com"])(
  'the address %s is accepted',
  (email) => {
    expect(emailFormSchema.parse({ email })).toEqual({ email });
  },
);
