import { defineRefusals } from '../../base/http/refusals';

export const ratesRefusal = defineRefusals({
  no_market_rates: [
    503,
    'The server has no market rates for today.',
    'Servern saknar marknadsräntor för i dag.',
  ],
});
