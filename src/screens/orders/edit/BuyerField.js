import {useNavigation} from '@react-navigation/native';
import {useImperativeHandle} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {FieldMessages} from '../../../components/FieldMessages/FieldMessages';
import {IconTile} from '../../../components/IconTile/IconTile';
import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {ThemedIcon} from '../../../components/ThemedIcon/ThemedIcon';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {formatAddress} from '../../../utils/formatAddress';
import {ORDER_STEPS} from './orderSteps';

const text = strings.orders.form;

/** @param {{form: object, onFocus: () => void}} props `onFocus` runs when a save finds it invalid. */
export function BuyerField({form, onFocus}) {
  const navigation = useNavigation();
  const {
    field: {ref, value: buyer},
    fieldState: {error},
  } = useController({control: form.control, name: 'buyer'});
  useImperativeHandle(ref, () => ({focus: onFocus}));

  return (
    <View>
      <SectionHeading title={text.buyer} style={styles.heading} />
      <View style={styles.field}>
        <ListCard
          aria-label={buyer ? `${text.buyer}, ${buyer.name}` : text.chooseBuyer}
          onPress={() => navigation.navigate(ORDER_STEPS.buyerPicker)}>
          <ListRow
            isSpacious
            leading={
              buyer ? (
                <IconTile name={buyer.name} colorKey={buyer.id} />
              ) : (
                <IconTile
                  icon="store-outline"
                  tone={error ? 'error' : 'primary'}
                />
              )
            }
            title={buyer?.name ?? text.chooseBuyer}
            support={buyer && formatAddress(buyer)}
            trailing={<ThemedIcon name="chevron-down" size={22} />}
          />
        </ListCard>
        <FieldMessages error={error?.message} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.xs},
  field: {gap: 6},
});
