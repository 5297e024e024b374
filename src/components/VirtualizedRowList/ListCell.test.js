import {render, screen} from '@testing-library/react-native';

import {ListCell} from './ListCell';

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={3} onLayout={onLayout} />);
  return {onLayout, emitLayout: screen.getByTestId('cell').props.onLayout};
}

test('forwards the layout of a mounted row', () => {
  const {onLayout, emitLayout} = renderCell();

  emitLayout('event');

  expect(onLayout).toHaveBeenCalledWith('event');
});

test.each([
  ['removed', () => screen.unmount()],
  ['recycled', () => screen.rerender(<ListCell index={0} />)],
])('drops a late layout of a %s row', (description, changeCell) => {
  const {onLayout, emitLayout} = renderCell();
  changeCell();

  emitLayout('event');

  expect(onLayout).not.toHaveBeenCalled();
});
