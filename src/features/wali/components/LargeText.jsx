import { ThemeProvider } from 'styled-components/native';

const enlargeText = theme => ({ ...theme, textScale: 1.12 });

/** Many walis are older and rarely use apps, so their screens are set in larger type. */
export const LargeText = ({ children }) => (
  <ThemeProvider theme={enlargeText}>{children}</ThemeProvider>
);
