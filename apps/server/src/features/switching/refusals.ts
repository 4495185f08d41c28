import { defineRefusals } from '../../base/http/refusals';

export const switchRefusal = defineRefusals({
  no_offer: [
    400,
    'That lender has no published rate that would lower your cost.',
    'Den långivaren har ingen publicerad ränta som skulle sänka din kostnad.',
  ],
  request_open: [
    409,
    'You already have an open request to this lender.',
    'Du har redan en pågående förfrågan till den här långivaren.',
  ],
  request_closed: [
    409,
    'This request is closed and cannot be changed.',
    'Förfrågan är avslutad och kan inte ändras.',
  ],
  offer_not_received: [
    409,
    'Mark the offer as received before you accept it.',
    'Markera erbjudandet som mottaget innan du tackar ja.',
  ],
});
