import { useCallback } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, AppStore, RootState } from './createStore';
import { showToast } from './toastSlice';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useToast(): (message: string) => void {
  const dispatch = useAppDispatch();
  return useCallback((message) => void dispatch(showToast({ message })), [dispatch]);
}
