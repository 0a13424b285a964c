import { Directory, File, Paths } from 'expo-file-system';

export const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** The files that the Android picker has written to the cache directory. Empty on iOS. */
export function listPickerFiles(): File[] {
  return new Directory(Paths.cache)
    .list()
    .filter((entry) => entry instanceof File)
    .filter((file) => file.name.startsWith(PICKER_FILE_PREFIX));
}
