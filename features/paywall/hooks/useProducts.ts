import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/context/services';
import type { Product } from '@/services/billing/BillingService';

export type ProductsState =
  { status: 'loading' } | { status: 'unavailable' } | { status: 'loaded'; products: Product[] };

/** Loads the plans and their prices from the store. */
export function useProducts(): [state: ProductsState, reloadProducts: () => void] {
  const { billing } = useServices();
  const [state, setState] = useState<ProductsState>({ status: 'loading' });

  const loadProducts = useCallback(() => {
    billing.getProducts().then(
      (products) => setState({ status: 'loaded', products }),
      () => setState({ status: 'unavailable' }),
    );
  }, [billing]);

  useEffect(loadProducts, [loadProducts]);

  function reloadProducts() {
    setState({ status: 'loading' });
    loadProducts();
  }

  return [state, reloadProducts];
}
