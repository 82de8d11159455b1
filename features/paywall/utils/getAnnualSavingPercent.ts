import type { Plan, Product } from '@/services/billing/BillingService';

/** Compares with twelve monthly payments. Rounds down, and returns null if nothing is saved. */
export function getAnnualSavingPercent(products: Product[]): number | null {
  const findPrice = (plan: Plan) => products.find((product) => product.plan === plan)?.price;
  const [annualPrice, monthlyPrice] = [findPrice('annual'), findPrice('monthly')];
  if (!annualPrice || !monthlyPrice) return null;
  const percent = Math.floor(100 - (100 * annualPrice) / (12 * monthlyPrice));
  return percent > 0 ? percent : null;
}
