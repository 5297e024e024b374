export const PERMISSIONS = {
  ordersView: 'orders.view',
  ordersEdit: 'orders.edit',
  ordersArchive: 'orders.archive',
  routesView: 'routes.view',
  routesPlan: 'routes.plan',
  buyersView: 'buyers.view',
  buyersEdit: 'buyers.edit',
  buyersDelete: 'buyers.delete',
  productsView: 'products.view',
  productsEdit: 'products.edit',
  productsDelete: 'products.delete',
  usersManage: 'users.manage',
};
