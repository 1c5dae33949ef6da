import { useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';

export const useIsOnline = () =>
  useStore(useServices().connectivity.store, state => state.isOnline);
