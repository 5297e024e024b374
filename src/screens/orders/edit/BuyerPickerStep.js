import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

import {CardSegment} from '../../../components/CardSegment/CardSegment';
import {EmptyListView} from '../../../components/EmptyListView/EmptyListView';
import {FloatingActionButton} from '../../../components/FloatingActionButton/FloatingActionButton';
import {IconTile} from '../../../components/IconTile/IconTile';
import {ListRow} from '../../../components/ListRow/ListRow';
import {PagedList} from '../../../components/PagedList/PagedList';
import {ScreenContainer} from '../../../components/ScreenContainer/ScreenContainer';
import {ThemedIcon} from '../../../components/ThemedIcon/ThemedIcon';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {PERMISSIONS} from '../../../constants/permissions';
import {SCREENS} from '../../../constants/screenNames';
import {strings} from '../../../constants/strings';
import {usePagedList} from '../../../hooks/useQuery';
import {useSearchText} from '../../../hooks/useSearchText';
import {useSession} from '../../../hooks/useSession';
import {buyerOptionsQuery} from '../../../models/orders/orderQueries';
import {formatAddress} from '../../../utils/formatAddress';
import {setFormValue} from './formValues';
import {ORDER_STEPS} from './orderSteps';
import {PickerSearchField} from './PickerSearchField';

const {buyerPicker} = strings.orders;

function BuyerOptionRow({buyer, isFirst, isLast, isSelected, onPress}) {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        isSpacious
        hasDivider={!isFirst}
        aria-selected={isSelected}
        leading={<IconTile name={buyer.name} colorKey={buyer.id} />}
        title={buyer.name}
        support={formatAddress(buyer)}
        supportLines={1}
        trailing={
          <>
            {isSelected && (
              <ThemedIcon name="check" size={22} color="primary" />
            )}
            {Boolean(buyer.buyerCode) && (
              <ThemedText
                variant="bodySmall"
                color="onSurfaceVariant"
                numberOfLines={1}
                style={styles.buyerCode}>
                {buyer.buyerCode}
              </ThemedText>
            )}
          </>
        }
        onPress={onPress}
      />
    </CardSegment>
  );
}

/**
 * An order without lines continues to the product picker.
 *
 * @param {{form: object, returnedBuyer?: object}} props `returnedBuyer` changes when Add buyer ends.
 */
export const BuyerPickerStep = observer(function BuyerPickerStep({
  form,
  returnedBuyer,
}) {
  const navigation = useNavigation();
  const session = useSession();
  const {q, searchFieldProps} = useSearchText();
  const list = usePagedList(buyerOptionsQuery, {q});
  const [earlierReturnedBuyer] = useState(returnedBuyer);
  const canAddBuyer = session.hasPermission(PERMISSIONS.buyersEdit);

  const selectBuyer = useCallback(
    buyer => {
      setFormValue(form, 'buyer', buyer);
      if (form.getValues('lines').length === 0) {
        navigation.replace(ORDER_STEPS.productPicker);
      } else {
        navigation.popTo(ORDER_STEPS.fields);
      }
    },
    [form, navigation],
  );

  useEffect(() => {
    if (returnedBuyer !== earlierReturnedBuyer) {
      selectBuyer(returnedBuyer);
    }
  }, [returnedBuyer, earlierReturnedBuyer, selectBuyer]);

  return (
    <ScreenContainer title={buyerPicker.title}>
      <PickerSearchField
        placeholder={buyerPicker.search}
        {...searchFieldProps}
      />
      <PagedList
        list={list}
        renderRow={(buyer, position) => (
          <BuyerOptionRow
            buyer={buyer}
            {...position}
            isSelected={buyer.id === form.getValues('buyer')?.id}
            onPress={() => selectBuyer(buyer)}
          />
        )}
        emptyView={
          <EmptyListView
            illustration="buyers"
            title={buyerPicker.emptyTitle}
            message={
              canAddBuyer
                ? buyerPicker.emptyForEditor
                : buyerPicker.emptyForOthers
            }
          />
        }
      />
      {canAddBuyer && (
        <FloatingActionButton
          label={buyerPicker.add}
          isDisabled={session.isOffline}
          onPress={() =>
            navigation.navigate(SCREENS.buyerEdit, {
              returnScreen: SCREENS.orderEdit,
            })
          }
        />
      )}
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  buyerCode: {maxWidth: 80},
});
