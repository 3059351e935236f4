import { canOpenURL } from 'expo-linking';
import { getNetworkStateAsync } from 'expo-network';
import { ASSISTANTS, type AssistantId } from '../../domain/handOff/assistants';

export function hasAssistantApp(id: AssistantId): Promise<boolean> {
  return canOpenURL(`${ASSISTANTS[id].scheme}://`);
}

export async function isOnline(): Promise<boolean> {
  return (await getNetworkStateAsync()).isConnected !== false;
}
