import { pageConfig } from '../host/pageConfig';
import { apiUrl, askProgram } from '../host/program';
import type { Terminal } from './terminal';

export const terminal: Terminal | null = {
  run: (assistant, prompt) => askProgram(apiUrl(pageConfig, 'terminal'), { assistant, prompt }),
};
