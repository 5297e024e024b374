import {useNavigation} from '@react-navigation/native';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {IconTile} from '../../components/IconTile/IconTile';
import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {formatAddress} from '../../utils/formatAddress';

const {similar} = strings.buyers;

function SimilarBuyerRow({buyer, hasDivider, onSelect}) {
  const navigation = useNavigation();
  const actionProps = onSelect
    ? {
        'aria-label': similar.selectLabel(buyer.name),
        trailing: (
          <ThemedText variant="labelLarge" color="primary">
            {similar.select}
          </ThemedText>
        ),
        onPress: () => onSelect(buyer),
      }
    : {
        hasChevron: true,
        onPress: () => navigation.push(SCREENS.buyerView, {buyerId: buyer.id}),
      };
  return (
    <ListRow
      hasDivider={hasDivider}
      leading={<IconTile name={buyer.name} colorKey={buyer.id} />}
      title={buyer.name}
      support={formatAddress(buyer)}
      {...actionProps}
    />
  );
}

/** Lists the likely duplicates of a new buyer. Without `onSelect`, a row opens its buyer above the form. */
export function SimilarBuyersBanner({buyers, onSelect}) {
  return (
    <AlertBanner
      tone="warning"
      title={similar.title(buyers.length)}
      message={
        buyers.length === 1
          ? similar.reasons[buyers[0].reason]
          : similar.severalReasons
      }>
      <ListCard tone="surface">
        {buyers.map((buyer, index) => (
          <SimilarBuyerRow
            key={buyer.id}
            buyer={buyer}
            hasDivider={index > 0}
            onSelect={onSelect}
          />
        ))}
      </ListCard>
    </AlertBanner>
  );
}
