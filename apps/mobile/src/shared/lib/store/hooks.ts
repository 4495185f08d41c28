import { useDispatch, useSelector } from 'react-redux';

import type { Store } from './open';
import type { StoreState } from './reducer';

export const useStoreDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useStoreSelector = useSelector.withTypes<StoreState>();

export const useSignedIn = (): boolean => useStoreSelector(({ session }) => session.token !== null);
