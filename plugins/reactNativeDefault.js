// The toast library default-imports `react-native`, and the web build has no default export.
import { useColorScheme } from 'react-native';

export default { useColorScheme, PlatformColor: () => undefined };
