import { useAppSelector } from '../store/hooks';
import { selectOnline } from './connection-slice';

/** False without a network, and also while the server or its database does not answer. */
export const useOnline = (): boolean => useAppSelector(selectOnline);
