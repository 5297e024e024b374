import {StyleSheet, View} from 'react-native';

import {CardSegment} from '../../../components/CardSegment/CardSegment';
import {Checkbox} from '../../../components/Checkbox/Checkbox';
import {IconTile} from '../../../components/IconTile/IconTile';
import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {RowDivider} from '../../../components/RowDivider/RowDivider';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {TouchTarget} from '../../../components/TouchTarget/TouchTarget';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {joinFacts} from '../../../utils/joinFacts';
import {ProductRow} from './ProductRow';

const {itemCount, loading: text, orderNumbers} = strings.routes;
const TEXT_INSET = 68;

function StopHeader({stop, tileProps, ...rowProps}) {
  const position = text.position(stop.loadingPosition);
  return (
    <ListRow
      leading={<IconTile text={position} {...tileProps} />}
      title={stop.buyer.name}
      support={joinFacts(
        text.stop(stop.sequence),
        orderNumbers(stop.orders),
        itemCount(stop.itemCount),
      )}
      {...rowProps}
    />
  );
}

function ExpandedStop({entry: {stop, products}, isCheckable, onChange}) {
  const loadedCount = products.filter(({isLoaded}) => isLoaded === true).length;
  return (
    <ListCard isSelected style={styles.expanded}>
      <StopHeader
        stop={stop}
        tileProps={{fillColor: 'primary'}}
        trailing={
          isCheckable && (
            <ThemedText variant="labelLarge" color="primary">
              {text.productProgress(loadedCount, products.length)}
            </ThemedText>
          )
        }
      />
      {products.map(product => (
        <ProductRow
          key={product.id}
          product={product}
          hasDivider
          onChange={
            isCheckable
              ? isLoaded => onChange(product.lineKeys, isLoaded)
              : undefined
          }
        />
      ))}
    </ListCard>
  );
}

function CollapsedStop({
  entry: {stop, lineKeys, isLoaded},
  isCheckable,
  isFirst,
  isLast,
  onExpand,
  onChange,
}) {
  const isChecked = isCheckable && isLoaded === true;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.collapsed}>
      {!isFirst && <RowDivider inset={TEXT_INSET} />}
      <View style={styles.fill}>
        <StopHeader
          stop={stop}
          tileProps={{tone: isChecked ? 'success' : 'neutral'}}
          titleColor={isChecked ? 'onSurfaceVariant' : 'onSurface'}
          hasChevron={!isCheckable}
          aria-expanded={false}
          onPress={onExpand}
        />
      </View>
      {isCheckable && (
        <TouchTarget
          role="checkbox"
          aria-label={text.stopLoaded(stop.buyer.name)}
          aria-checked={isLoaded}
          onPress={() => onChange(lineKeys, !isChecked)}
          style={styles.checkbox}>
          <Checkbox isChecked={isLoaded} tone="success" />
        </TouchTarget>
      )}
    </CardSegment>
  );
}

/**
 * One entry of `buildLoadingList`. Adjacent collapsed ones form one card.
 *
 * @param {object} props
 * @param {(lineKeys: string[], isLoaded: boolean) => void} props.onChange
 */
export function LoadingStop({isExpanded, ...stopProps}) {
  return isExpanded ? (
    <ExpandedStop {...stopProps} />
  ) : (
    <CollapsedStop {...stopProps} />
  );
}

const styles = StyleSheet.create({
  expanded: {marginBottom: spacing.md},
  collapsed: {flexDirection: 'row'},
  fill: {flex: 1},
  checkbox: {justifyContent: 'center', paddingHorizontal: spacing.lg},
});
