import {expect, test} from '../support/fixtures';
import {waitForText} from '../support/interactions';
import {listUnlabeledControls} from '../support/listUnlabeledControls';

// A step is the role and name of the control to press, and a text of the next screen.
const TOURS = {
  'orders and planning': [
    ['button', /^Plan route/, 'Select all'],
    ['button', 'Back', 'Newest first'],
    ['button', /Juniper Market/, 'Taken by'],
    ['button', 'Edit', 'Save order'],
    ['button', 'Add product', 'Recently ordered'],
  ],
  routes: [
    ['tab', 'Routes', 'Marco Reyes'],
    ['button', /Marco Reyes/, 'Next stop'],
    ['button', /Alder & Rye/, 'Fix location'],
    ['button', 'Close', 'Next stop'],
    ['tab', 'Loading', 'Whole vehicle'],
  ],
  'buyers and products': [
    ['tab', 'Products', 'Aged cheddar'],
    ['button', /Aged cheddar/, 'Save product'],
    ['button', 'Back', 'Add product'],
    ['tab', 'Buyers', 'Location set'],
    ['button', /Alder & Rye/, 'Recent orders'],
    ['button', 'Edit buyer', 'Save buyer'],
  ],
  'settings and users': [
    ['button', 'Settings', 'Theme'],
    ['button', /^Users/, 'Marco Reyes'],
    ['button', /Marco Reyes/, 'Permissions'],
  ],
};

for (const [tourName, steps] of Object.entries(TOURS)) {
  test(`every control of ${tourName} has a role and a name`, async ({
    page,
    signIn,
  }) => {
    await signIn('dana.whitlock');

    for (const [role, name, expectedText] of steps) {
      await page.getByRole(role, {name, exact: true}).first().click();
      await waitForText(page, expectedText);
      expect(await listUnlabeledControls(page)).toEqual([]);
    }
  });
}
