import {useFocusEffect, useNavigation} from '@react-navigation/native';
import keyBy from 'lodash/keyBy';
import unionBy from 'lodash/unionBy';
import xorBy from 'lodash/xorBy';
import {useCallback, useLayoutEffect, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

/**
 * The multi-select of a list. It keeps orders that a search hides, and reports
 * each in its newest known state.
 *
 * @param {object[]} listedOrders
 */
export function useOrderSelection(listedOrders) {
  const navigation = useNavigation();
  // Null outside selection mode.
  const [selectedOrders, setSelectedOrders] = useState(null);
  const isActive = selectedOrders !== null;
  const listedOrdersById = keyBy(listedOrders, 'id');
  const orders = (selectedOrders ?? []).map(
    order => listedOrdersById[order.id] ?? order,
  );

  useLayoutEffect(() => {
    navigation.setOptions({isTabBarHidden: isActive});
  }, [navigation, isActive]);

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setSelectedOrders(null);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isActive]),
  );

  // Its identity is stable because it is a prop of every memoized row.
  const toggleOrder = useCallback(
    order => setSelectedOrders(current => xorBy(current, [order], 'id')),
    [],
  );

  return {
    isActive,
    orders,
    hasOrder: ({id}) => orders.some(order => order.id === id),
    startSelection: () => setSelectedOrders([]),
    toggleOrder,
    /** Does nothing once selection mode has ended. */
    addOrders: addedOrders =>
      setSelectedOrders(
        current => current && unionBy(addedOrders, current, 'id'),
      ),
    endSelection: () => setSelectedOrders(null),
  };
}
