import type { ContactsService } from '../../src/services/contacts/types';

/** Its picker always returns one contact, with a phone number and an email address. */
export function createFakeContacts(overrides: Partial<ContactsService> = {}): ContactsService {
  return {
    pickContact: async () => ({
      status: 'picked',
      addresses: [
        { kind: 'phone', value: '(312) 555-0142' },
        { kind: 'email', value: 'dan@example.com' },
      ],
    }),
    composeMessage: async () => undefined,
    ...overrides,
  };
}
