import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {OrderExportScreen} from '../../screens/spreadsheets/export/OrderExportScreen';
import {RecordImportScreen} from '../../screens/spreadsheets/import/RecordImportScreen';

export const spreadsheetsScreens = [
  {
    name: SCREENS.recordImport,
    component: RecordImportScreen,
    isAdminOnly: true,
  },
  {
    name: SCREENS.orderExport,
    component: OrderExportScreen,
    permission: PERMISSIONS.ordersArchive,
  },
];
