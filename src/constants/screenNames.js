/** Screen names. A comment lists the screen's navigation parameters. */
export const SCREENS = {
  signIn: 'SignIn',
  choosePassword: 'ChoosePassword',
  mainTabs: 'MainTabs',

  orderGroups: 'OrderGroups',
  orderView: 'OrderView', // orderId; priceChanges, optional
  orderEdit: 'OrderEdit', // orderId, sourceOrderId, draft or buyer, all optional

  routeHistory: 'RouteHistory', // date, optional
  routeView: 'RouteView', // routeId
  routePlanner: 'RoutePlanner', // routeId or date, both optional

  buyerDirectory: 'BuyerDirectory',
  buyerView: 'BuyerView', // buyerId
  buyerEdit: 'BuyerEdit', // buyerId, optional

  productCatalog: 'ProductCatalog',
  productEdit: 'ProductEdit', // productId, optional

  settings: 'Settings',
  changePassword: 'ChangePassword',
  depotEdit: 'DepotEdit',
  organizationEdit: 'OrganizationEdit',
  privacyNote: 'PrivacyNote',
  setupChecklist: 'SetupChecklist',

  userDirectory: 'UserDirectory',
  userEdit: 'UserEdit', // userId, optional

  recordImport: 'RecordImport', // resource: 'buyers' or 'products'
  orderExport: 'OrderExport',
};
