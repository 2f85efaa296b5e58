import { isPicture, type BoardElement } from '../board';

/** Each file that the elements show, once. */
export const assetIdsOf = (elements: readonly BoardElement[]): string[] => [
  ...new Set(elements.filter(isPicture).map(({ data }) => data.assetId)),
];
