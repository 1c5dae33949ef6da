import './panel/page.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import axios from 'axios';
import { createRoot } from 'react-dom/client';
import { loadFonts } from './fonts.js';
import { PreviewPage } from './panel/PreviewPage.jsx';

// The key of each query is the path that it fetches.
const queryFn = async ({ queryKey: [path] }) => (await axios.get(path)).data;
const queryClient = new QueryClient({ defaultOptions: { queries: { queryFn } } });

await loadFonts();

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={queryClient}>
    <PreviewPage />
  </QueryClientProvider>,
);
