import {screen, within} from '@testing-library/react-native';
import {PixelRatio, Text} from 'react-native';

import {renderWithTheme} from '../../../test/support/renderWithTheme';
import {ListRow} from './ListRow';

function findParentView({parent}) {
  return parent.type === 'View' ? parent : findParentView(parent);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, false],
  [1.5, true],
])(
  'at font scale %s, a stackable trailing element is in the text column: %s',
  async (fontScale, expectedIsStacked) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    await renderWithTheme(
      <ListRow
        title="Juniper Market"
        trailing={<Text>No location</Text>}
        isTrailingStackable
      />,
    );

    const textColumn = findParentView(screen.getByText('Juniper Market'));

    expect(Boolean(within(textColumn).queryByText('No location'))).toBe(
      expectedIsStacked,
    );
  },
);
