import { Platform } from 'react-native';

const model = Platform.OS === 'ios' ? (Platform.isPad ? 'iPad' : 'iPhone') : 'Android';

export const deviceName = `Parley (${model})`;
