import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices, type ImageSource, type PickedImage } from '../../../services';
import { useSession } from '../../auth';

// Android may kill the app while the camera is open. The route that opened the picker is stored
// meanwhile, so that the photo returns to that form and to no other.

const getStorageKey = (userId: string) => `baari.pickerRoute.${userId}`;

/** Reopens the screen whose picker was open when the app was killed. */
export function usePickerRecovery(): void {
  const navigation = useNavigation();
  const storageKey = getStorageKey(useSession().user.id);

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then((routeJson) => {
      if (!routeJson) return;
      const { name, params }: { name: string; params?: object } = JSON.parse(routeJson);
      navigation.dispatch(CommonActions.navigate(name, params));
    });
  }, [navigation, storageKey]);
}

/** Returns `pickImage`. An image that this route picked before a restart goes to `onRecover`. */
export function useRecoverablePicker(onRecover: (image: PickedImage) => void) {
  const { imagePicker } = useServices();
  const storageKey = getStorageKey(useSession().user.id);
  const { name, params } = useRoute();
  const routeJson = JSON.stringify({ name, params });

  const recoverImage = useEffectEvent(async () => {
    if ((await AsyncStorage.getItem(storageKey)) !== routeJson) return;
    await AsyncStorage.removeItem(storageKey);
    const image = await imagePicker.getPendingImage();
    if (image) onRecover(image);
  });
  useEffect(() => void recoverImage(), []);

  return async function pickImage(source: ImageSource) {
    await AsyncStorage.setItem(storageKey, routeJson);
    try {
      return await imagePicker.pickImage(source);
    } finally {
      await AsyncStorage.removeItem(storageKey);
    }
  };
}
