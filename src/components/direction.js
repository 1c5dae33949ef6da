import { I18nManager } from 'react-native';

export const getLayoutDirection = () => (I18nManager.isRTL ? 'rtl' : 'ltr');

/** The style of a row that is never mirrored, such as the digits of a code. */
export const getLeftToRightRow = () => ({
  flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row',
});

/** Multiplies a horizontal offset, so that a positive one points along the reading direction. */
export const getDirectionSign = () => (I18nManager.isRTL ? -1 : 1);
