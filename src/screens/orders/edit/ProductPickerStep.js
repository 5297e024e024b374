import {useNavigation} from '@react-navigation/native';
import keyBy from 'lodash/keyBy';
import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {ActionFooter} from '../../../components/ActionFooter/ActionFooter';
import {CardSegment} from '../../../components/CardSegment/CardSegment';
import {EmptyListView} from '../../../components/EmptyListView/EmptyListView';
import {PagedList} from '../../../components/PagedList/PagedList';
import {ScreenContainer} from '../../../components/ScreenContainer/ScreenContainer';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {usePagedList} from '../../../hooks/useQuery';
import {useSearchText} from '../../../hooks/useSearchText';
import {createLine, createSnapshot} from '../../../models/orders/orderLines';
import {productOptionsQuery} from '../../../models/orders/orderQueries';
import {joinFacts} from '../../../utils/joinFacts';
import {listProductRows} from './listProductRows';
import {LiveTotal} from './LiveTotal';
import {ORDER_STEPS} from './orderSteps';
import {PickerSearchField} from './PickerSearchField';
import {QuantityRow} from './QuantityRow';

const {productPicker} = strings.orders;

/**
 * Stays open, so that many products and quantities are set in one visit.
 *
 * @param {object} props
 * @param {object[]} [props.storedLines] Their products keep the stored price, even when added again.
 */
export const ProductPickerStep = observer(function ProductPickerStep({
  form,
  formTitle,
  storedLines,
}) {
  const navigation = useNavigation();
  const [buyer, lines] = useWatch({
    control: form.control,
    name: ['buyer', 'lines'],
  });
  const {q, searchFieldProps} = useSearchText();
  const list = usePagedList(productOptionsQuery, {q, buyerId: buyer?.id});
  const linesByProductId = keyBy(lines, 'productId');
  const storedLinesByProductId = keyBy(storedLines, 'productId');

  function renderRow(
    {type, title, detail, product, isFirst, isLast},
    position,
  ) {
    if (type === 'heading') {
      return (
        <SectionHeading
          title={title}
          detail={detail}
          style={position.isFirst && styles.firstHeading}
        />
      );
    }
    const line =
      linesByProductId[product.id] ??
      createLine(
        storedLinesByProductId[product.id] ?? createSnapshot(product),
        0,
      );
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {/* The key keeps a recycled row from passing its focus to another product. */}
        <QuantityRow
          key={product.id}
          isInPicker
          form={form}
          hasDivider={!isFirst}
          {...line}
        />
      </CardSegment>
    );
  }

  return (
    <ScreenContainer
      title={productPicker.title}
      subtitle={joinFacts(formTitle, buyer?.name)}
      footer={
        <ActionFooter layout="inline" summary={<LiveTotal form={form} />}>
          <ThemedButton
            icon="check"
            label={strings.common.done}
            onPress={() => navigation.popTo(ORDER_STEPS.fields)}
          />
        </ActionFooter>
      }>
      <PickerSearchField
        placeholder={productPicker.search}
        {...searchFieldProps}
      />
      <PagedList
        key={list.loadedParams?.q}
        list={list}
        rows={list.data ? listProductRows(list.data, list.loadedParams.q) : []}
        getItemType={row => row.type}
        renderRow={renderRow}
        emptyView={
          <EmptyListView
            illustration="products"
            title={productPicker.emptyTitle}
            message={productPicker.emptyMessage}
          />
        }
      />
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  firstHeading: {paddingTop: spacing.xs},
});
