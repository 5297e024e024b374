import partition from 'lodash/partition';
import {observer} from 'mobx-react-lite';

import {AlertBanner} from '../../../components/AlertBanner/AlertBanner';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {toneRoles} from '../../../constants/theme';

const text = strings.planner.day;

function Notice({tone, icon, label, details}) {
  return (
    <AlertBanner
      tone={tone}
      icon={icon}
      message={
        <>
          <ThemedText variant="labelLarge" color={toneRoles[tone].content}>
            {label}
          </ThemedText>{' '}
          {details}
        </>
      }
    />
  );
}

const LeftOutNotice = observer(function LeftOutNotice({
  selection,
  buyers,
  describeReason,
  ...noticeProps
}) {
  const orders = buyers
    .flatMap(buyer => buyer.orders)
    .filter(order => !selection.isOrderSelected(order));
  return (
    orders.length > 0 && (
      <Notice
        label={text.leftOut(orders.length)}
        details={describeReason(buyers.map(buyer => buyer.name))}
        {...noticeProps}
      />
    )
  );
});

/** What the day does not use: orders, with the reason, and drivers. */
export const DayNotices = observer(function DayNotices({draft}) {
  const {selection, routes} = draft;
  const [unselectedBuyers, unlocatedBuyers] = partition(
    selection.buyers.filter(
      buyer => selection.getCheckedState(buyer.orders) !== true,
    ),
    'hasLocation',
  );
  const unusedDriverNames = routes
    .filter(route => route.stops.length === 0)
    .map(route => route.driver.displayName);

  return (
    <>
      {unusedDriverNames.length > 0 && (
        <Notice
          tone="primary"
          icon="account-off-outline"
          label={text.notNeeded}
          details={unusedDriverNames.join(', ')}
        />
      )}
      <LeftOutNotice
        tone="warning"
        icon="map-marker-off"
        selection={selection}
        buyers={unlocatedBuyers}
        describeReason={text.noLocationReason}
      />
      <LeftOutNotice
        tone="neutral"
        icon="checkbox-blank-off-outline"
        selection={selection}
        buyers={unselectedBuyers}
        describeReason={text.notSelectedReason}
      />
    </>
  );
});
