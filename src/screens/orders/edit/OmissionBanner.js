import {AlertBanner} from '../../../components/AlertBanner/AlertBanner';
import {strings} from '../../../constants/strings';

const text = strings.orders.form;

/** Names the buyer and the products that an `OrderFormSource` left out. */
export function OmissionBanner({
  source: {omittedBuyerName, omittedProductNames = []},
}) {
  const sentences = [
    omittedBuyerName && text.omittedBuyer(omittedBuyerName),
    omittedProductNames.length > 0 &&
      text.unavailableProducts(omittedProductNames),
  ].filter(Boolean);
  return (
    sentences.length > 0 && (
      <AlertBanner
        tone="warning"
        title={text.omissionTitle}
        message={sentences.join('\n')}
      />
    )
  );
}
