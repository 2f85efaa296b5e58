import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { Bitmap } from '@/features/documents/components/Bitmap';

const images = () => screen.UNSAFE_queryAllByType(Image);
const methods = () => images().map(({ props }) => props.resizeMethod);
const layOut = (width) =>
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width, height: width / 2 } } });

test('a picture is decoded again after a zoom, and the last one stays until then', () => {
  render(<Bitmap uri="file:///photo" />);
  layOut(100);
  const [first] = images();
  fireEvent(first, 'load');
  layOut(101);
  expect(methods()).toEqual(['resize']);

  layOut(1500);
  expect(methods()).toEqual(['resize', 'none']);
  expect(images()[0]).toBe(first);

  fireEvent(images()[1], 'load');
  expect(methods()).toEqual(['none']);
});
