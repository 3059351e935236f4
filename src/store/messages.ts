import { create } from 'zustand';

export interface MessageAction {
  label: string;
  run(): void;
}

export interface Message {
  id: number;
  text: string;
  action: MessageAction | undefined;
}

/** The snackbar's one message. A new one replaces it. */
export const useMessage = create<{ message: Message | null }>(() => ({ message: null }));

let lastId = 0;

export function showMessage(text: string, action?: MessageAction): void {
  useMessage.setState({ message: { id: ++lastId, text, action } });
}

export function dismissMessage(): void {
  useMessage.setState({ message: null });
}
