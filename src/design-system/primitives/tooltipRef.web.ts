/** Gives a control with no text a tooltip. react-native-web does not pass a `title` prop on. */
export const tooltipRef = (label: string | undefined) => (element: HTMLElement | null) => {
  if (element && label) element.title = element.textContent ? '' : label;
};
