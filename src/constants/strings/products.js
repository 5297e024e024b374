import {formatCount} from './formatCount';

export const products = {
  catalog: {
    search: 'Search name or ID',
    activeFilter: 'Active',
    inactiveFilter: 'Inactive',
    count: count => formatCount(count, 'product'),
    matches: 'Matches',
    priceColumn: 'Price per unit',
    add: 'Add product',
    emptyTitle: 'No products yet',
    emptyMessage: 'Add what you sell, so your team can put it on orders.',
    emptyReadOnlyMessage: 'Products show here once your team adds them.',
    noActiveTitle: 'No active products',
    noActiveMessage: 'Every product is under Inactive, so none can be ordered.',
    noInactiveTitle: 'No inactive products',
    noInactiveMessage: 'Every product can be ordered.',
  },

  form: {
    newTitle: 'New product',
    editTitle: 'Edit product',
    viewTitle: 'Product',
    productCode: 'Product ID',
    name: 'Name',
    unit: 'Unit',
    unitPlaceholder: 'Case of 12',
    price: 'Price',
    pricePlaceholder: '0.00',
    productCodeRequired: 'Enter the product’s ID',
    productCodeInUse: 'ID already in use',
    productCodeInUseHint: 'Another product has it, active or inactive.',
    nameRequired: 'Enter the product’s name',
    unitRequired: 'Enter the unit',
    priceNote: 'Existing orders keep their old price.',
    save: 'Save product',
    saved: 'Product saved',
  },

  priceErrors: {
    empty: 'Enter the price',
    ambiguous: 'This reads two ways. Write it like 1250 or 1.25',
    negative: 'A price can’t be negative',
    too_many_decimals: 'Use two decimals at most',
    too_large: 'Enter a price under 1,000,000',
    invalid: 'Enter a price like 4.35',
  },

  removal: {
    action: 'Delete product',
    deleted: {
      title: 'Delete this product?',
      message: name =>
        `${name} leaves the catalog for everyone. This can’t be undone.`,
      toast: {title: 'Product deleted'},
    },
    deactivated: {
      title: 'Deactivate this product?',
      message: name =>
        `${name} is on existing orders, so it’s deactivated instead of deleted. It can be reactivated later.`,
      confirm: 'Deactivate',
      toast: {
        title: 'Product deactivated',
        message: 'It’s on existing orders. Find it under Inactive.',
      },
    },
  },

  inactive: {
    title: 'Inactive',
    message: 'It can’t be ordered.',
    reactivate: 'Reactivate',
    reactivateLabel: name => `Reactivate ${name}`,
    reactivated: 'Product reactivated',
  },
};
