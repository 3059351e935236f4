import { once } from 'node:events';
import { type Server, createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Refusal } from '../../src/domain/refusal';
import { causeOf, codeOf } from '../systemError';
import { liveInstances } from './instances';

/** Browser storage belongs to an origin, so the port stays the same from launch to launch. */
const USUAL_PORT = 27183;

/** Takes a port, or with no `server`, finds that this folder is served there already. */
export async function listen(
  folderId: string,
  wanted: number | undefined,
): Promise<{ port: number; server?: Server }> {
  const instances = liveInstances();
  const twin = instances.find((instance) => instance.folderId === folderId);
  let port = wanted ?? twin?.port ?? USUAL_PORT;
  if (wanted === undefined && !twin) {
    while (instances.some((instance) => instance.port === port)) port += 1;
  }

  const server = createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return { port: (server.address() as AddressInfo).port, server };
  } catch (error) {
    if (codeOf(error) !== 'EADDRINUSE') {
      throw new Refusal(`Cannot listen on port ${port}: ${causeOf(error)}.`);
    }
    if (instances.some((it) => it.port === port && it.folderId === folderId)) return { port };
    throw new Refusal(`Port ${port} is already in use. Choose another with --port.`);
  }
}
