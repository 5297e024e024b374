import {createFakePreferenceStorage} from '../../../dev/adapters/createFakePreferenceStorage';
import {createFakeUrlLauncher} from '../../../dev/adapters/createFakeUrlLauncher';
import {readMapAppSelection, saveMapAppChoice} from './mapAppSelection';

let adapters;

beforeEach(() => {
  adapters = {
    preferenceStorage: createFakePreferenceStorage({storage: new Map()}),
    urlLauncher: createFakeUrlLauncher(),
  };
});

async function readSelectedIds() {
  const {pointApp, routeApp} = await readMapAppSelection(adapters);
  return {point: pointApp.id, route: routeApp.id};
}

test('the route app also opens points until another is chosen for them', async () => {
  await saveMapAppChoice(adapters, 'appleMaps', ['route']);

  expect(await readSelectedIds()).toEqual({
    point: 'appleMaps',
    route: 'appleMaps',
  });
});

test('choosing a route app keeps Waze for points', async () => {
  await saveMapAppChoice(adapters, 'waze', ['point']);

  await saveMapAppChoice(adapters, 'appleMaps', ['route']);

  expect(await readSelectedIds()).toEqual({point: 'waze', route: 'appleMaps'});
});

test('a chosen app that was uninstalled gives way to the default', async () => {
  await saveMapAppChoice(adapters, 'waze', ['point']);

  adapters.urlLauncher.setInstalledSchemes(['comgooglemaps']);

  expect((await readSelectedIds()).point).toBe('googleMaps');
});
