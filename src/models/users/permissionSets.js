import xor from 'lodash/xor';

import {PERMISSIONS} from '../../constants/permissions';

export const PERMISSION_KEYS = Object.values(PERMISSIONS);

export const PERMISSION_PRESETS = {
  sales: [
    PERMISSIONS.ordersView,
    PERMISSIONS.ordersEdit,
    PERMISSIONS.buyersView,
    PERMISSIONS.buyersEdit,
    PERMISSIONS.productsView,
  ],
  driver: [
    PERMISSIONS.routesView,
    PERMISSIONS.buyersView,
    PERMISSIONS.buyersEdit,
  ],
  coordinator: PERMISSION_KEYS.filter(key => key !== PERMISSIONS.usersManage),
};

/** 'orders.edit' belongs to the feature 'orders'. */
export function getFeatureName(key) {
  return key.split('.')[0];
}

function getViewKey(key) {
  return `${getFeatureName(key)}.view`;
}

/** Returns the name of the preset that equals `keys`, or undefined. */
export function findPresetName(keys) {
  return Object.keys(PERMISSION_PRESETS).find(
    name => xor(PERMISSION_PRESETS[name], keys).length === 0,
  );
}

/** Adds `grantedKey` and the view key of its feature, in the server's order. */
export function grantPermission(keys, grantedKey) {
  const newKeys = [...keys, grantedKey, getViewKey(grantedKey)];
  return PERMISSION_KEYS.filter(key => newKeys.includes(key));
}

/** Removes `revokedKey`. A view key takes the other keys of its feature with it. */
export function revokePermission(keys, revokedKey) {
  return keys.filter(
    key => key !== revokedKey && getViewKey(key) !== revokedKey,
  );
}
