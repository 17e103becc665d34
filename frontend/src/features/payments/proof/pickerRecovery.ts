import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices, type ImageSource } from '../../../services';
import { useSession } from '../../auth';

// Android may kill the app while the camera is open. The route that opened the picker is stored
// meanwhile, so that the photo returns to that form and to no other.

const getStorageKey = (userId: string) => `baari.pickerRoute.${userId}`;

/** Reopens, once, the screen whose picker was open when the app was killed. */
export function usePickerRecovery(): void {
  const navigation = useNavigation();
  const { imagePicker } = useServices();
  const storageKey = getStorageKey(useSession().user.id);

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then(async (routeJson) => {
      if (!routeJson) return;
      await AsyncStorage.removeItem(storageKey);
      const { name, params }: { name: string; params?: object } = JSON.parse(routeJson);
      const recoveredImageUri = (await imagePicker.getPendingImage())?.uri;
      navigation.dispatch(CommonActions.navigate(name, { ...params, recoveredImageUri }));
    });
  }, [imagePicker, navigation, storageKey]);
}

/** Returns `pickImage`. An image that this route picked before a restart goes to `onRecover`. */
export function useRecoverablePicker(onRecover: (uri: string) => void) {
  const navigation = useNavigation();
  const { imagePicker } = useServices();
  const storageKey = getStorageKey(useSession().user.id);
  const { name, params } = useRoute();

  const recoverImage = useEffectEvent(() => {
    const { recoveredImageUri }: { recoveredImageUri?: string } = params ?? {};
    if (!recoveredImageUri) return;
    navigation.dispatch(CommonActions.setParams({ recoveredImageUri: undefined }));
    onRecover(recoveredImageUri);
  });
  useEffect(() => recoverImage(), []);

  return async function pickImage(source: ImageSource) {
    await AsyncStorage.setItem(storageKey, JSON.stringify({ name, params }));
    try {
      return await imagePicker.pickImage(source);
    } finally {
      await AsyncStorage.removeItem(storageKey);
    }
  };
}
