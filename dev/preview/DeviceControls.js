import {observer} from 'mobx-react-lite';
import {DEMO_TOWN_CENTER} from '../adapters/createFakeLocationProvider';
import {OptionGroup} from './OptionGroup';

const DISTANT_POSITION = {lat: 38.05, lng: -122.1};

const ON_OFF_OPTIONS = [
  ['On', true],
  ['Off', false],
];

const CONTROLS = [
  {
    setting: 'colorScheme',
    label: 'Device theme',
    options: [
      ['Light', 'light'],
      ['Dark', 'dark'],
    ],
  },
  {setting: 'isOnline', label: 'Connection', options: ON_OFF_OPTIONS},
  {
    setting: 'isForeground',
    label: 'App state',
    options: [
      ['Foreground', true],
      ['Background', false],
    ],
  },
  {
    setting: 'installedMapApps',
    label: 'Map apps',
    options: [
      ['Both', ['googleMaps', 'waze']],
      ['Google', ['googleMaps']],
      ['Waze', ['waze']],
      ['None', []],
    ],
  },
  {
    setting: 'isLocationServiceEnabled',
    label: 'Location service',
    options: ON_OFF_OPTIONS,
  },
  {
    setting: 'locationAccess',
    label: 'Location access',
    options: [
      ['Precise', 'granted'],
      ['Approx.', 'approximate'],
      ['Denied', 'denied'],
      ['Asking', 'undetermined'],
    ],
  },
  {
    setting: 'fixAccuracyM',
    label: 'Fix accuracy',
    options: [
      ['±8 m', 8],
      ['±35 m', 35],
      ['±85 m', 85],
      ['No fix', null],
    ],
  },
  {
    setting: 'position',
    label: 'Position',
    options: [
      ['In town', DEMO_TOWN_CENTER],
      ['Far away', DISTANT_POSITION],
    ],
  },
];

export const DeviceControls = observer(function DeviceControls({device}) {
  return CONTROLS.map(({setting, label, options}) => (
    <OptionGroup
      key={setting}
      label={label}
      options={options}
      value={device.settings[setting]}
      onChange={value => device.updateSettings({[setting]: value})}
    />
  ));
});
