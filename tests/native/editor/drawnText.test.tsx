import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DrawnShapes } from '@/components/DrawnShapes';

test('only Android, and only for right-to-left text, is asked to lay a line out whole', () => {
  const line = (text) => ({ type: 'text', x: 0, y: 20, size: 20, color: '#000000', text });
  render(<DrawnShapes shapes={[line('book'), line('كتاب')]} />);
  const spans = screen.UNSAFE_getAllByType('RNSVGTSpan').map(({ props }) => props);
  expect(spans.map(({ content, inlineSize }) => [content, inlineSize > 0])).toEqual([
    ['book', false],
    Platform.OS === 'android' ? ['\u200eكتاب', true] : ['كتاب', false],
  ]);
});
