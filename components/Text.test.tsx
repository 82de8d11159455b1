import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

test('a polite live text sets the prop that Android reads', () => {
  render(<Text aria-live="polite">3 selected</Text>);

  expect(screen.getByText('3 selected')).toHaveProp('accessibilityLiveRegion', 'polite');
});
