import type { ContactsService } from '../../src/services/contacts/types';
import { createFakeContacts } from '../fakes/createFakeContacts';

declare global {
  interface Window {
    /** Makes the contact picker report a denied permission. */
    puddlehopIsContactsDenied?: boolean;
  }
}

export const browserContacts: ContactsService = {
  pickContact: async () =>
    window.puddlehopIsContactsDenied ? { status: 'denied' } : createFakeContacts().pickContact(),
  composeMessage: async (address, text) => {
    window.prompt(`On a phone, this opens a message to ${address.value}.`, text);
  },
};
