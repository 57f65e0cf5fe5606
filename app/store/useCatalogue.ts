import { api, type Product, type QueryState } from '@/api';

interface Catalogue {
  products: Product[] | undefined;
  findProduct: (productId: string | null | undefined) => Product | undefined;
  query: QueryState;
}

/** The whole catalogue. Live updates keep it current, so a screen that opens does not refetch it. */
export function useCatalogue(): Catalogue {
  const query = api.useListProductsQuery(undefined, { refetchOnMountOrArgChange: false });
  const products = query.data?.items;

  return {
    products,
    findProduct: (productId) => products?.find(({ id }) => id === productId),
    query,
  };
}
