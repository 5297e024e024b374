import {screen} from '@testing-library/react-native';

import {addOrdersOnLoop, optimizeAllOrders} from '../planner/plannerSteps';
import {backend} from '../support/backend';
import {openTab, pressButton} from '../support/interactions';
import {launchAppAs} from '../support/launchApp';

test('an optimized route of 3 orders makes them routed, with loading positions 3, 2, 1', async () => {
  await addOrdersOnLoop(['Ash', 'Birch', 'Cedar']);
  await launchAppAs(backend.admin);
  await openTab('Routes');
  await pressButton('Plan route');

  await optimizeAllOrders();
  await pressButton('Create route');

  const loadingPositions = await screen.findAllByText(/^Load \d/);
  expect(loadingPositions).toHaveLength(3);
  ['Load 3rd', 'Load 2nd', 'Load 1st'].forEach((expectedText, index) =>
    expect(loadingPositions[index]).toHaveTextContent(expectedText),
  );
  const {items} = await backend.admin.api.get('/orders?statusGroup=routed');
  expect(items).toHaveLength(3);
});
