import {screen} from '@testing-library/react-native';

import {renderWithTheme} from '../../../test/support/renderWithTheme';
import {ListSkeleton} from './ListSkeleton';

test.each(['cards', 'rows'])(
  'the %s variant is one progress element for screen readers',
  variant => {
    renderWithTheme(<ListSkeleton variant={variant} />);
    expect(
      screen.getByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  },
);
