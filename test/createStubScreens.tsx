import { Text } from 'react-native';

/** Returns `screens` for renderApp in which each route file shows only "Route <path>". */
export function createStubScreens(...paths: string[]) {
  return Object.fromEntries(paths.map((path) => [path, () => <Text>Route {path}</Text>]));
}
