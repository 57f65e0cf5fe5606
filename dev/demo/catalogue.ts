import type { CreateProductRequest } from '@/api/generated';

export interface CatalogueEntry {
  /** `stockPacks` is the stock that remains after the seeded orders. */
  product: CreateProductRequest;
  imageFileNames: string[];
  /** Relative frequency in the order history. */
  salesWeight: number;
}

export const CATALOGUE = {
  almonds: {
    product: {
      name: 'Roasted Almonds',
      description: 'Slow-roasted, lightly salted, no oil.',
      category: 'nuts',
      packSize: 500,
      unit: 'g',
      priceMinor: 1200_00,
      stockPacks: 10,
      lowStockThreshold: 3,
    },
    imageFileNames: ['almonds.jpg', 'almonds-closeup.jpg'],
    salesWeight: 10,
  },
  cashews: {
    product: {
      name: 'Whole Cashews',
      description: 'Large W240 kernels, creamy and unbroken.',
      category: 'nuts',
      packSize: 500,
      unit: 'g',
      priceMinor: 980_00,
      stockPacks: 22,
      lowStockThreshold: 5,
    },
    imageFileNames: ['cashews.jpg', 'cashews-closeup.jpg'],
    salesWeight: 8,
  },
  pistachios: {
    product: {
      name: 'Salted Pistachios',
      description: 'Roasted in the shell with sea salt.',
      category: 'nuts',
      packSize: 250,
      unit: 'g',
      priceMinor: 690_00,
      stockPacks: 31,
      lowStockThreshold: 5,
    },
    imageFileNames: ['pistachios.jpg', 'pistachios-closeup.jpg'],
    salesWeight: 5,
  },
  walnuts: {
    product: {
      name: 'Walnut Kernels',
      description: 'Light halves from this season’s Kashmiri harvest.',
      category: 'nuts',
      packSize: 250,
      unit: 'g',
      priceMinor: 540_00,
      stockPacks: 4,
      lowStockThreshold: 5,
    },
    imageFileNames: ['walnuts.jpg'],
    salesWeight: 4,
  },
  hazelnuts: {
    product: {
      name: 'Roasted Hazelnuts',
      description: 'Blanched and dry-roasted, ready for baking.',
      category: 'nuts',
      packSize: 200,
      unit: 'g',
      priceMinor: 610_00,
      stockPacks: 14,
      lowStockThreshold: 5,
    },
    imageFileNames: ['hazelnuts.jpg'],
    salesWeight: 2,
  },
  figs: {
    product: {
      name: 'Dried Figs',
      description: 'Soft, sun-dried anjeer with no added sugar.',
      category: 'driedFruit',
      packSize: 250,
      unit: 'g',
      priceMinor: 570_00,
      stockPacks: 3,
      lowStockThreshold: 5,
    },
    imageFileNames: ['figs.jpg'],
    salesWeight: 4,
  },
  apricots: {
    product: {
      name: 'Dried Apricots',
      description: 'Pitted, sweet and tangy, from Ladakh.',
      category: 'driedFruit',
      packSize: 250,
      unit: 'g',
      priceMinor: 420_00,
      stockPacks: 24,
      lowStockThreshold: 5,
    },
    imageFileNames: ['apricots.jpg'],
    salesWeight: 3,
  },
  dates: {
    product: {
      name: 'Medjool Dates',
      description: 'Large, soft and pitted.',
      category: 'driedFruit',
      packSize: 1,
      unit: 'kg',
      priceMinor: 1720_00,
      stockPacks: 18,
      lowStockThreshold: 5,
    },
    imageFileNames: ['dates.jpg'],
    salesWeight: 6,
  },
  goldenRaisins: {
    product: {
      name: 'Seedless Golden Raisins',
      description: 'Long, shade-dried kishmish for sweets and pulao.',
      category: 'driedFruit',
      packSize: 500,
      unit: 'g',
      priceMinor: 340_00,
      stockPacks: 40,
      lowStockThreshold: 8,
    },
    imageFileNames: ['golden-raisins.jpg'],
    salesWeight: 3,
  },
  blackRaisins: {
    product: {
      name: 'Seedless Black Raisins',
      description: 'Plump and dark; best soaked overnight.',
      category: 'driedFruit',
      packSize: 250,
      unit: 'g',
      priceMinor: 230_00,
      stockPacks: 27,
      lowStockThreshold: 5,
    },
    imageFileNames: ['black-raisins.jpg'],
    salesWeight: 2,
  },
  cranberries: {
    product: {
      name: 'Sliced Cranberries',
      description: 'Lightly sweetened, for salads and cereal.',
      category: 'driedFruit',
      packSize: 200,
      unit: 'g',
      priceMinor: 310_00,
      stockPacks: 16,
      lowStockThreshold: 5,
    },
    imageFileNames: ['cranberries.jpg'],
    salesWeight: 2,
  },
  pumpkinSeeds: {
    product: {
      name: 'Pumpkin Seeds',
      description: 'Raw, hulled and unsalted.',
      category: 'seeds',
      packSize: 200,
      unit: 'g',
      priceMinor: 260_00,
      stockPacks: 0,
      lowStockThreshold: 5,
    },
    imageFileNames: ['pumpkin-seeds.jpg'],
    salesWeight: 2,
  },
  sunflowerSeeds: {
    product: {
      name: 'Sunflower Seeds',
      description: 'Hulled and lightly toasted.',
      category: 'seeds',
      packSize: 200,
      unit: 'g',
      priceMinor: 180_00,
      stockPacks: 35,
      lowStockThreshold: 5,
    },
    imageFileNames: ['sunflower-seeds.jpg'],
    salesWeight: 1,
  },
  mixedNuts: {
    product: {
      name: 'Royal Nut Mix',
      description: 'Almonds, cashews, pistachios and walnuts in equal parts.',
      category: 'mixes',
      packSize: 500,
      unit: 'g',
      priceMinor: 1150_00,
      stockPacks: 12,
      lowStockThreshold: 4,
    },
    imageFileNames: ['mixed-nuts.jpg'],
    salesWeight: 3,
  },
  trailMix: {
    product: {
      name: 'Trail Mix',
      description: 'Nuts, seeds and berries in a resealable pouch.',
      category: 'mixes',
      packSize: 400,
      unit: 'g',
      priceMinor: 580_00,
      stockPacks: 20,
      lowStockThreshold: 5,
    },
    imageFileNames: ['trail-mix.jpg'],
    salesWeight: 3,
  },
} satisfies Record<string, CatalogueEntry>;

export type ProductKey = keyof typeof CATALOGUE;

export const PRODUCT_KEYS = Object.keys(CATALOGUE) as ProductKey[];
