import { api } from '@/platform/api/api';
import { pushDevice, pushPermission } from '@/platform/push/push';
import type { AppThunk } from '@/platform/store/hooks';

/** Tells the server whether this device takes pushes. If it does not, the news goes by mail. */
export const registerDevice = (): AppThunk<Promise<void>> => async (dispatch) => {
  const permission = await pushPermission();
  if (permission === 'unsupported') return;
  if (permission !== 'granted') {
    await dispatch(api.unregisterDevice.initiate(undefined, { track: false })).unwrap();
    return;
  }
  const device = await pushDevice(async () => {
    const key = dispatch(api.getWebPushKey.initiate(undefined, { subscribe: false }));
    return (await key.unwrap()).publicKey;
  });
  await dispatch(api.registerDevice.initiate(device, { track: false })).unwrap();
};
