/** Each assistant's name, and the URL scheme by which its phone app can be found. */
export const ASSISTANTS = {
  claude: { name: 'Claude', scheme: 'claude' },
  chatgpt: { name: 'ChatGPT', scheme: 'chatgpt' },
  gemini: { name: 'Gemini', scheme: 'googlegemini' },
} as const;

export type AssistantId = keyof typeof ASSISTANTS;

export const ASSISTANT_IDS = Object.keys(ASSISTANTS) as AssistantId[];
