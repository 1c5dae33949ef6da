import { PREMIUM_PLANS } from '@rifqa/rules';

export const isPremiumProduct = productId => PREMIUM_PLANS.some(plan => plan.id === productId);
