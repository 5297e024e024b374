import {observer} from 'mobx-react-lite';

import {AlertBanner} from '../../../components/AlertBanner/AlertBanner';
import {strings} from '../../../constants/strings';
import {useFormatters} from '../../../hooks/useFormatters';

const {view} = strings.orders;

/** @param {{priceChanges?: object[]}} props The result of `listPriceChanges`. */
export const PriceChangeBanner = observer(function PriceChangeBanner({
  priceChanges = [],
}) {
  const {formatCents} = useFormatters();
  const sentences = priceChanges.map(({productName, shownCents, savedCents}) =>
    view.priceChange(
      productName,
      formatCents(shownCents),
      formatCents(savedCents),
    ),
  );
  return (
    sentences.length > 0 && (
      <AlertBanner
        tone="warning"
        title={view.priceChangeTitle}
        message={sentences.join('\n')}
      />
    )
  );
});
