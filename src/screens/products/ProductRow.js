import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {CardSegment} from '../../components/CardSegment/CardSegment';
import {IconTile} from '../../components/IconTile/IconTile';
import {ListRow} from '../../components/ListRow/ListRow';
import {RowDivider} from '../../components/RowDivider/RowDivider';
import {ThemedButton} from '../../components/ThemedButton/ThemedButton';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {PERMISSIONS} from '../../constants/permissions';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {spacing} from '../../constants/theme';
import {useFormatters} from '../../hooks/useFormatters';
import {useSession} from '../../hooks/useSession';
import {joinFacts} from '../../utils/joinFacts';
import {useReactivation} from './useReactivation';

const {inactive} = strings.products;
const TEXT_INSET = 68;

/** Products whose IDs start with the same letters share a tile colour. */
function getCodePrefix(productCode) {
  return productCode.toUpperCase().match(/^\p{L}*/u)[0];
}

const ReactivateButton = observer(function ReactivateButton({product}) {
  const {isOffline} = useSession();
  const {runAction, isRunning} = useReactivation(product);
  return (
    <ThemedButton
      variant="text"
      label={inactive.reactivate}
      accessibilityLabel={inactive.reactivateLabel(product.name)}
      isLoading={isRunning}
      isDisabled={isOffline}
      onPress={() => runAction()}
      style={styles.reactivate}
    />
  );
});

/** A button only for a user who can change or delete `product` right now. */
export const ProductRow = observer(function ProductRow({
  product,
  isFirst = true,
  isLast = true,
  isStatic = false,
}) {
  const navigation = useNavigation();
  const session = useSession();
  const price = useFormatters().formatCents(product.priceCents);
  const canEdit = session.hasPermission(PERMISSIONS.productsEdit);
  const canDelete = session.hasPermission(PERMISSIONS.productsDelete);
  const canOpen = (canEdit || canDelete) && !session.isOffline && !isStatic;
  const canReactivate = canEdit && !product.active;
  const details = [product.productCode, product.unit];
  const priceText = (
    <ThemedText
      variant="titleNumeric"
      color={product.active ? 'primary' : 'onSurfaceVariant'}>
      {price}
    </ThemedText>
  );

  function openProduct() {
    navigation.navigate(SCREENS.productEdit, {productId: product.id});
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.segment}>
      <ListRow
        accessible
        aria-label={[product.name, ...details, price].join(', ')}
        isSpacious
        leading={
          <IconTile
            icon="package-variant-closed"
            colorKey={getCodePrefix(product.productCode)}
            tone={product.active ? undefined : 'neutral'}
          />
        }
        title={product.name}
        titleLines={isStatic ? 0 : 2}
        support={joinFacts(...details)}
        isTrailingStackable
        trailing={!canReactivate && priceText}
        onPress={canOpen ? openProduct : undefined}
        style={styles.row}>
        {canReactivate && priceText}
      </ListRow>
      {/* The key keeps a recycled row from inheriting another product's request. */}
      {canReactivate && <ReactivateButton key={product.id} product={product} />}
      {!isFirst && <RowDivider inset={TEXT_INSET} />}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  segment: {flexDirection: 'row', alignItems: 'center'},
  row: {flex: 1},
  reactivate: {marginLeft: -spacing.md, marginRight: spacing.xs},
});
