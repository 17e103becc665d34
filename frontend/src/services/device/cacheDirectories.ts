import { Directory, Paths } from 'expo-file-system';

export const SHARED_FILES_DIRECTORY = new Directory(Paths.cache, 'SharedFiles');

/** Where a user's photos and exports are cached. The cache's root also holds the app's fonts. */
export const USER_CACHE_DIRECTORIES = [
  SHARED_FILES_DIRECTORY,
  new Directory(Paths.cache, 'ImagePicker'),
  new Directory(Paths.cache, 'ImageManipulator'),
];
