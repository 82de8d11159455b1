import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from './TextField';

test('a screen reader announces an error when it appears', () => {
  const { rerender } = render(<TextField label="Name" />);

  rerender(<TextField label="Name" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});
