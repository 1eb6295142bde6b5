import { StyleSheet } from 'react-native';

export const tileStyles = StyleSheet.create({
  tile: {
    width: 66,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
});
