import { networkInterfaces } from 'node:os';

export const PORTS = { api: 3000, metro: 8081, preview: 8082, devPage: 8083 };

/** Expo reads the same variable, so one setting corrects the address for Metro and the API. */
function getLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME || lanInterface?.address || 'localhost';
}

export const LAN_HOST = getLanHost();

export const URLS = {
  api: `http://localhost:${PORTS.api}`,
  metro: `http://localhost:${PORTS.metro}`,
  preview: `http://localhost:${PORTS.preview}`,
  devPage: `http://localhost:${PORTS.devPage}`,
  apiForPhones: `http://${LAN_HOST}:${PORTS.api}`,
  metroForPhones: `http://${LAN_HOST}:${PORTS.metro}`,
};
