// One module, since Metro would put what two lazy ones share (Reanimated) into the first download.
export { default as BottomSheet, BottomSheetScrollView } from '@gorhom/bottom-sheet';
export { Gallery } from 'react-native-zoom-toolkit';
