import {EmptyListView} from '../../components/EmptyListView/EmptyListView';
import {strings} from '../../constants/strings';
import {ImportFileButton} from '../spreadsheets/ImportFileButton';

const {catalog} = strings.products;

export function NoProductsView({active, hasInactiveProducts, canAdd}) {
  if (!active) {
    return (
      <EmptyListView
        icon="tag-check-outline"
        tone="success"
        title={catalog.noInactiveTitle}
        message={catalog.noInactiveMessage}
      />
    );
  }
  if (hasInactiveProducts) {
    return (
      <EmptyListView
        illustration="products"
        title={catalog.noActiveTitle}
        message={catalog.noActiveMessage}
      />
    );
  }
  return (
    <EmptyListView
      illustration="products"
      title={catalog.emptyTitle}
      message={canAdd ? catalog.emptyMessage : catalog.emptyReadOnlyMessage}
      action={<ImportFileButton resource="products" />}
    />
  );
}
