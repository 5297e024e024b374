import {useNavigation} from '@react-navigation/native';

import {AlertBanner} from '../../components/AlertBanner/AlertBanner';
import {IconTile} from '../../components/IconTile/IconTile';
import {ListCard} from '../../components/ListCard/ListCard';
import {ListRow} from '../../components/ListRow/ListRow';
import {SCREENS} from '../../constants/screenNames';
import {strings} from '../../constants/strings';
import {formatAddress} from '../../utils/formatAddress';

const {similar} = strings.buyers;

/** Lists the likely duplicates of a new buyer. Opening one keeps the form below it. */
export function SimilarBuyersBanner({buyers}) {
  const navigation = useNavigation();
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
          <ListRow
            key={buyer.id}
            hasChevron
            hasDivider={index > 0}
            leading={<IconTile name={buyer.name} colorKey={buyer.id} />}
            title={buyer.name}
            support={formatAddress(buyer)}
            onPress={() =>
              navigation.push(SCREENS.buyerView, {buyerId: buyer.id})
            }
          />
        ))}
      </ListCard>
    </AlertBanner>
  );
}
