import {observer} from 'mobx-react-lite';

import {IconTile} from '../../../components/IconTile/IconTile';
import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {useFormatters} from '../../../hooks/useFormatters';

const text = strings.spreadsheets.export;

function getRowProps(summary, isLoading, formatCents) {
  if (!summary) {
    return {title: isLoading ? text.counting : text.uncounted};
  }
  if (summary.orderCount === 0) {
    return {title: text.noOrders, support: text.noOrdersHint};
  }
  return {
    title: text.orderCount(summary.orderCount),
    support: text.itemCount(summary.itemCount),
    trailing: (
      <ThemedText variant="titleNumeric" color="primary">
        {formatCents(summary.totalCents)}
      </ThemedText>
    ),
  };
}

/** What the export will hold. `summary` is null while it is unknown. */
export const ExportSummaryCard = observer(function ExportSummaryCard({
  summary,
  isLoading,
}) {
  const {formatCents} = useFormatters();
  const tone = summary?.orderCount > 0 ? 'success' : 'neutral';
  return (
    <ListCard>
      <ListRow
        accessible
        isSpacious
        isTrailingStackable
        leading={<IconTile icon="truck-check-outline" tone={tone} />}
        {...getRowProps(summary, isLoading, formatCents)}
      />
    </ListCard>
  );
});
