import { Text } from 'react-native';

export default function CameraScreen() {
  return <Text>Tallwide</Text>;
}
