import {ApplicationRoot} from './ApplicationRoot';
import {ApplicationStore} from './models/application/ApplicationStore';
import {createServices} from './services/createServices';

/**
 * Returns the root component. `adapters` is the app's only access to the device,
 * so the phone, the preview and the tests differ in this argument alone.
 */
export function createApp({apiBaseUrl, adapters}) {
  const application = ApplicationStore.create(
    {},
    createServices({apiBaseUrl, adapters}),
  );
  return function CratelaneApp() {
    return <ApplicationRoot application={application} />;
  };
}
