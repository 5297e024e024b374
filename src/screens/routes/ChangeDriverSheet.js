import {DriverPickerSheet} from '../../components/DriverPickerSheet/DriverPickerSheet';
import {strings} from '../../constants/strings';
import {showToast} from '../../utils/showToast';
import {useRouteWrite} from './useRouteWrite';

const {reassignErrors, toasts} = strings.routes;

export function ChangeDriverSheet({store, route, ...sheetProps}) {
  const {runAction} = useRouteWrite(store, {
    sendRequest: (api, driver) => api.routes.reassignRoute(route.id, driver.id),
    onSuccess: ({driverName}) =>
      showToast({title: toasts.reassigned(driverName)}),
    messagesByCode: reassignErrors,
  });
  return (
    <DriverPickerSheet
      {...sheetProps}
      selectedIds={[route.driverId]}
      onChange={([driver]) => runAction(driver)}
    />
  );
}
