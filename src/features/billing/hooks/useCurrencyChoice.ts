import { useState } from 'react';

/** One of the currencies in use, which is `initial` or the first until another is picked. */
export function useCurrencyChoice(currencies: readonly string[], initial = '') {
  const [picked, onChange] = useState(initial);
  return { currencies, currency: currencies.includes(picked) ? picked : currencies[0], onChange };
}
