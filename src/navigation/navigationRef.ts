import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { NotePlace, StackRoutes, TabName, TabRoutes } from './routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();

/** Calls made before the navigator has mounted, such as a link that launched the app. */
const early: (() => void)[] = [];

function whenReady(go: () => void): void {
  if (navigationRef.isReady()) go();
  else early.push(go);
}

export function runEarlyNavigation(): void {
  early.splice(0).forEach((go) => go());
}

/** Opens a screen above the current one, inside React or outside it. */
export function navigate<Name extends Exclude<keyof StackRoutes, 'Tabs'>>(
  name: Name,
  ...[params]: undefined extends StackRoutes[Name] ? [StackRoutes[Name]?] : [StackRoutes[Name]]
): void {
  whenReady(() => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
}

/** Shows a tab, closing whatever is open above the tabs. */
export function openTab<Name extends TabName>(screen: Name, params?: TabRoutes[Name]): void {
  whenReady(() => navigationRef.dispatch(StackActions.popTo('Tabs', { screen, params })));
}

export function openNote(id: string, place?: NotePlace): void {
  navigate('Note', { id, ...place });
}

export function goBack(): void {
  if (navigationRef.isReady() && navigationRef.canGoBack()) navigationRef.goBack();
  else openTab('Today');
}
