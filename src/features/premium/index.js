export { PremiumBanner } from './components/PremiumBanner';
export { UpgradeSheet } from './components/UpgradeSheet';
export { createPurchases } from './purchases';
