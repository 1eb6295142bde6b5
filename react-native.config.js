module.exports = {
  dependencies: {
    // iOS scans codes with AVFoundation, so only Android links ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
