import { defineRefusals } from '../../base/http/refusals';

export const signInRefusal = defineRefusals({
  wrong_code: [
    400,
    'The code is wrong or no longer valid. Check it, or ask for a new one.',
    'Koden är fel eller gäller inte längre. Kontrollera den eller be om en ny.',
  ],
  too_many_codes: [
    429,
    'Too many codes have been asked for. Try again in an hour.',
    'För många koder har begärts. Försök igen om en timme.',
  ],
  too_many_wrong_codes: [
    429,
    'Too many wrong codes have been tried from this network. Use another network, or try again in 24 hours.',
    'För många felaktiga koder har angetts från det här nätverket. Byt nätverk eller försök igen om ett dygn.',
  ],
  mail_unavailable: [
    503,
    'We cannot send the email right now. Check the address, or try again in a moment.',
    'Vi kan inte skicka mejlet just nu. Kontrollera adressen eller försök igen om en stund.',
  ],
});
