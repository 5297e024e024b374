// Fictional orders and routes. A buyer that is listed twice gets two orders.

/**
 * Oldest first. A route's orders are taken and planned on the day before it.
 * Without a `departureTime` it stays planned; with a `deliveredStopCount` it
 * stays in progress.
 */
export const DEMO_DAYS = [
  {
    daysAgo: 6,
    isArchived: true,
    routes: [
      {
        driver: 'priya.nair',
        departureTime: '08:05',
        buyerNames: [
          'Juniper Market',
          'Foxglove Café',
          'Plum Tree Deli',
          'Tin Roof Coffee',
        ],
      },
    ],
  },
  {
    daysAgo: 4,
    isArchived: true,
    routes: [
      {
        driver: 'theo.brandt',
        departureTime: '08:20',
        buyerNames: [
          'Blue Heron Café',
          'Millstone Bakehouse',
          'Willow Creek Market',
          'Lighthouse Bakery',
        ],
      },
    ],
  },
  {
    daysAgo: 2,
    isArchived: true,
    routes: [
      {
        driver: 'marco.reyes',
        departureTime: '07:50',
        buyerNames: [
          'Casa Limón',
          'Green Basket Grocer',
          'Alder & Rye Bakery',
          'Trattoria Lucca',
        ],
      },
      {
        driver: 'theo.brandt',
        departureTime: '09:10',
        buyerNames: ['Dockside Deli', 'The Chowder House', 'Saffron & Sage'],
      },
    ],
  },
  {
    daysAgo: 1,
    routes: [
      {
        driver: 'marco.reyes',
        departureTime: '08:00',
        buyerNames: [
          'Little Owl Café',
          'Bramble & Oat',
          'Wild Thyme Kitchen',
          'Old Forge Tavern',
          'Sparrow Tea Room',
          'Penny Lane Sweets',
        ],
        failure: {
          buyerName: 'Wild Thyme Kitchen',
          failureReason: 'other',
          failureNote: 'Power cut. Come back later this week.',
        },
      },
    ],
  },
  {
    daysAgo: 0,
    routes: [
      {
        driver: 'marco.reyes',
        departureTime: '08:00',
        deliveredStopCount: 4,
        buyerNames: [
          'Dockside Deli',
          'Maple Street Grocer',
          'Blue Heron Café',
          'Copper Kettle Diner',
          'Juniper Market',
          'Alder & Rye Bakery',
          'Golden Fig Grocery',
          'Northgate Pantry',
          'Casa Limón',
          'Saltbox Kitchen',
          'Red Wagon Foods',
          'Tin Roof Coffee',
          'Juniper Market',
          'Alder & Rye Bakery',
        ],
      },
      {
        driver: 'theo.brandt',
        buyerNames: [
          'Quayside Tap',
          'Eastvale Sports Club',
          'Lotus Garden',
          'The Cobblestone Inn',
        ],
      },
      {
        driver: 'priya.nair',
        departureTime: '07:10',
        buyerNames: [
          'Elm Park Bistro',
          'Fernhill Farm Shop',
          'Orchard School Canteen',
          'Müller’s Delicatessen',
          'Clocktower Grill',
        ],
      },
    ],
  },
];

/** Oldest first. With the order that yesterday's route returned, they make 24. */
export const UNROUTED_ORDER_BATCHES = [
  {
    daysAgo: 1,
    startTime: '16:40',
    buyerNames: [
      'Harbor Lights Café',
      'Two Rivers Co-op',
      'Hilltop Mini Mart',
      'Ember Pizza Co.',
      'Gull & Anchor',
      'Rodríguez Family Foods',
      'Alder & Rye Bakery',
      'Sunrise Superette',
      'Museum Café',
      'Juniper Market',
      'Ferryman’s Canteen',
    ],
  },
  {
    daysAgo: 0,
    startTime: '07:45',
    buyerNames: [
      'Tidewater Market',
      'Poppy Seed Bakery',
      'Honeycomb Creamery',
      'Northgate Pantry',
      'Copper Kettle Diner',
      'Tin Roof Coffee',
      'Plum Tree Deli',
      'Casa Limón',
      'Birchwood Bodega',
      'Alder & Rye Bakery',
      'Blue Heron Café',
      'Juniper Market',
    ],
  },
];

export const DISCONTINUED_PRODUCT_CODE = 'BV-160';

export const ORDER_NOTES = [
  'Put the chilled goods straight in the cooler.',
  'Deliver before 10 AM. Collect the empty crates from last week.',
  'Call ten minutes before arriving.',
  'Leave the delivery note with the manager.',
  'Extra stock for a private party.',
];
