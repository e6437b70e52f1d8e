import axios from 'axios';
import { buildFamilyRecords, NOW } from './factories';

export function buildSyncPage(fields = {}) {
  return {
    revision: 1,
    syncEpoch: 'epoch',
    isSnapshot: true,
    hasMore: false,
    serverTime: NOW,
    utcOffsetMinutes: 0,
    records: buildFamilyRecords(),
    tombstones: [],
    ...fields,
  };
}

type Responder = (request: { body; query }) => { status?: number; data?: unknown };

/**
 * Answers the app's requests in memory, by "METHOD /path". Any other request fails as if the phone were offline.
 * `responders` is read on each request, so a test can change it. Returns the list of requests made.
 */
export function stubServer(responders: Record<string, Responder>) {
  const requests: { route: string; body; headers }[] = [];
  axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ route, body, headers: config.headers });
    if (!responders[route]) throw new Error(`No responder for ${route}`);
    return {
      status: 200,
      statusText: '',
      headers: {},
      data: undefined,
      config,
      ...responders[route]({ body, query: config.params }),
    };
  };
  return requests;
}
