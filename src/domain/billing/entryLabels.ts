/** An entry's name by its reason or kind. It is here because the server writes statements. */
export const ENTRY_LABELS = {
  charge: 'Lesson',
  payment: 'Payment',
  adjustment: 'Adjustment',
  manual: 'Adjustment',
  reversal: 'Reversal',
  lateCancellation: 'Late-cancellation fee',
  openingBalance: 'Balance brought in',
} as const;
