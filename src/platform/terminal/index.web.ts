import { apiUrl, askProgram } from '../host/program';
import type { Terminal } from './terminal';

export const terminal: Terminal | null = {
  run: (assistant, prompt) => askProgram(apiUrl('terminal'), { assistant, prompt }),
};
