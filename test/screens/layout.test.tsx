import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Column } from '../../apps/mobile/src/ui/layout';

test("Column sets no rowGap, which would take precedence over a caller's gap", () => {
  render(<Column style={{ gap: 2 }} />);

  expect(StyleSheet.flatten(screen.root.props.style)).toEqual({ gap: 2 });
});
