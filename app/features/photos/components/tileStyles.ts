import { StyleSheet } from 'react-native';

/** How far a remove button's touch target extends above its tile. */
export const REMOVE_BUTTON_OVERHANG = 12;

export const tileStyles = StyleSheet.create({
  tile: {
    width: 66,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
});
