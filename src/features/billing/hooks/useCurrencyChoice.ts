import { useState } from 'react';

/** One of the currencies in use, which is the first until another is picked. */
export function useCurrencyChoice(currencies: readonly string[]) {
  const [picked, onChange] = useState('');
  return { currencies, currency: currencies.includes(picked) ? picked : currencies[0], onChange };
}
