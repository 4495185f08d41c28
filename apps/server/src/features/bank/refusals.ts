import { defineRefusals } from '../../base/http/refusals';

export const bankRefusal = defineRefusals({
  unknown_bank: [400, 'That bank is not in the list.', 'Den banken finns inte i listan.'],
  bank_not_available: [
    409,
    'This bank cannot be connected yet. You can enter your loans by hand.',
    'Det går inte att ansluta den här banken än. Du kan lägga in dina lån själv.',
  ],
  not_mergeable: [
    409,
    'A typed loan can only be one of the fetched loans that are offered for it.',
    'Ett eget inlagt lån kan bara vara ett av de hämtade lån som föreslås för det.',
  ],
});
