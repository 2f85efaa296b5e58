import type { Ref } from 'react';
import type { View } from 'react-native';

/** Nothing hovers on a touch screen. */
export const tooltipRef = (_label: string | undefined): Ref<View> => null;
