import {formatCount} from './formatCount';

const countRows = count => formatCount(count, 'row');

export const spreadsheets = {
  offline: 'Importing and exporting need a connection.',

  resources: {
    buyers: {
      count: count => formatCount(count, 'buyer'),
      menuSubtitle: 'Buyers',
      importTitle: 'Import buyers',
      introTitle: 'Bring in your buyer list',
      matching:
        'Buyers you already have are updated, by customer number or by name and address. None is deleted, and a location captured on site stays.',
      fields: {
        name: 'Name',
        address: 'Address',
        city: 'City',
        buyerCode: 'Customer number',
        contactName: 'Contact',
        phone: 'Phone',
        notes: 'Notes',
        lat: 'Latitude',
        lng: 'Longitude',
        id: 'Cratelane ID',
      },
      requiredColumns: 'Name, address and city',
      optionalColumns:
        'Customer number, contact, phone, notes, latitude and longitude',
    },
    products: {
      count: count => formatCount(count, 'product'),
      menuSubtitle: 'Products',
      importTitle: 'Import products',
      introTitle: 'Bring in your price list',
      matching:
        'Products you already have are updated by their ID, so an ID and a price are enough for new prices. None is deleted or reactivated.',
      fields: {
        productCode: 'Product ID',
        name: 'Name',
        unit: 'Unit',
        priceCents: 'Unit price',
      },
      requiredColumns: 'Product ID, name, unit and price',
    },
  },

  menu: {
    title: 'Import and export',
    importFile: 'Import a file',
    importSupport: 'Add or update from XLSX or CSV',
    exportAs: {xlsx: 'Export as XLSX', csv: 'Export as CSV'},
  },

  intro: {
    message: 'You’ll see a preview before anything is saved.',
    required: 'Columns it needs',
    optional: 'Columns it can have',
    formats: 'XLSX or CSV',
    limits: 'Up to 10 MB and 100,000 rows',
    choose: 'Choose a file',
  },

  failure: {
    refusedTitle: 'This file can’t be imported',
    failedTitle: 'Couldn’t check the file',
    tooLarge: 'The file is larger than 10 MB. Split it into smaller files.',
    unreadable:
      'The file couldn’t be opened. Save a copy on this phone and choose that.',
    chooseAnother: 'Choose another file',
  },

  preview: {
    subtitle: 'Preview · Nothing is saved yet',
    change: 'Change',
    changeLabel: 'Change file',
    checking: 'Checking the rows…',
    describeFile: (rowCount, sheetName) =>
      countRows(rowCount) + (sheetName ? ` · Sheet “${sheetName}”` : ''),
    outcomes: {created: 'New', updated: 'Changed', unchanged: 'Unchanged'},
    columns: 'Columns in the file',
    matchedCount: (count, total) => `${count} of ${total} matched`,
    notImported: 'Not imported',
    columnLabel: (columnName, fieldLabel) => `${columnName}, ${fieldLabel}`,
    columnProblemTitle: 'Check the columns',
    columnHint: 'Tap a column to change what it holds.',
    sample: value => (value ? `For example: ${value}` : 'This column is empty'),
    assignedTo: columnName => `Now the column “${columnName}”`,
    problems: count =>
      count === 1 ? '1 row has a problem' : `${countRows(count)} have problems`,
    skipped: count => `${count === 1 ? 'It' : 'They'} will be skipped`,
    problemRow: (rowNumber, recordName) =>
      `Row ${rowNumber}${recordName ? ` · ${recordName}` : ''}`,
    problemColumn: columnName => `Column “${columnName}”`,
    showMore: 'Show more',
    unlisted: count =>
      `And ${countRows(count)} more. Correct these first, then choose the file again.`,
    firstRows: 'First rows',
    asSaved: 'As they will be saved',
    skipInvalid: count =>
      count === 1
        ? 'Skip the row with a problem'
        : `Skip the ${countRows(count)} with problems`,
    confirm: countText => `Import ${countText}`,
    checkColumns: 'Check the columns first',
    nothingToImport: 'Nothing to import',
    outdatedTitle: 'Nothing was imported',
    outdatedMessage: 'Your records changed since the preview. Check it again.',
    unconfirmedTitle: 'The import wasn’t confirmed',
    unconfirmedMessage: 'Importing the same file again is safe.',
  },

  encoding: {
    heading: 'Do these letters look right?',
    checking: 'Reading again…',
    sample: text => `“${text}”`,
    readAs: name => `Read as ${name}`,
    changeLabel: 'Change how letters are read',
    sheetTitle: 'Read the letters as',
    sheetSubtitle: 'Choose the language the file was saved in',
    options: {
      'windows-1252': {
        label: 'Western European',
        support: 'English, German, French, Spanish, Nordic',
      },
      'windows-1250': {
        label: 'Central European',
        support: 'Polish, Czech, Hungarian, Croatian',
      },
      'windows-1251': {label: 'Cyrillic'},
      'windows-1253': {label: 'Greek'},
      'windows-1254': {label: 'Turkish'},
      'windows-1255': {label: 'Hebrew'},
      'windows-1256': {label: 'Arabic'},
      'windows-1257': {label: 'Baltic'},
      macintosh: {label: 'Western European, from a Mac'},
      'utf-8': {label: 'Unicode (UTF-8)'},
    },
  },

  result: {
    title: countText => `${countText} imported`,
    message: 'Your team can use them right away.',
    skipped: count => `${countRows(count)} skipped`,
  },

  export: {
    ordersTitle: 'Export delivered orders',
    ordersSubtitle: 'Archived ones are included',
    period: 'Delivery dates',
    presets: {
      thisMonth: 'This month',
      lastMonth: 'Last month',
      lastSevenDays: 'Last 7 days',
    },
    startDate: 'From',
    endDate: 'To',
    format: 'Format',
    formats: {
      xlsx: {title: 'XLSX', support: 'For Excel, Numbers and Google Sheets'},
      csv: {title: 'CSV', support: 'Plain text, for other software'},
    },
    orderCount: count => formatCount(count, 'order'),
    itemCount: count => formatCount(count, 'item'),
    counting: 'Counting the orders…',
    uncounted: 'Couldn’t count the orders',
    noOrders: 'No deliveries on these dates',
    noOrdersHint: 'Choose other dates.',
    confirm: 'Export and share',
    failedTitle: 'Couldn’t export',
    tooLargeTitle: 'Too large for XLSX',
    tooLargeMessage: rowCount => `CSV fits all ${countRows(rowCount)}.`,
    useCsv: 'Use CSV',
  },
};
