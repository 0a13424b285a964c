import { createHttpClient } from '@diario/core/api/http-client';

const FAULTS = [
  'lostRequest',
  'lostReply',
  'lateRequest',
  'lateReply',
  'repeatedRequest',
  'unavailable',
  'captivePortal',
];
const MAX_DELAY_STEPS = 400;

function buildResponse(status, body) {
  return { status, headers: new Map(), text: async () => body };
}

/** The real HTTP client, over a network that fails `simulation.faultPercent` of its requests. */
export function createFaultyClient(simulation, device) {
  const { scheduler, random, server, auditLog } = simulation;
  const pickDelay = () => random.nextInteger(1, MAX_DELAY_STEPS);
  let isBehindPortal = false;

  async function deliverRequest(request, write, delaySteps = 0) {
    const onCommit = () => write.key && auditLog.recordCommit(write);
    const response = await server.handleRequest(request, { scheduler, delaySteps, onCommit });
    scheduler.logEvent(`${device.name} ${write.routeId} -> ${response.statusCode}`);
    simulation.countEvent('requests');
    if (response.statusCode >= 500)
      scheduler.errors.push(new Error(`Server error: ${write.routeId}`));
    return buildResponse(response.statusCode, response.body);
  }

  async function sendRequest(request, write) {
    const fault = random.nextInteger(1, 100) <= simulation.faultPercent && random.pickItem(FAULTS);
    if (fault) {
      scheduler.logEvent(`${device.name} ${write.routeId} ${fault}`);
      simulation.countEvent('networkFaults');
    }
    if (fault === 'captivePortal' || isBehindPortal) {
      // The portal answers until the end of the cycle, which is its pull.
      isBehindPortal = request.method !== 'GET';
      return buildResponse(200, '{}');
    }
    if (fault === 'unavailable') return buildResponse(503, '{"code":"busy","message":"Ocupado."}');
    if (fault === 'lateRequest' || fault === 'repeatedRequest') {
      scheduler.startTask(() => deliverRequest(request, write, pickDelay()));
    }
    if (fault === 'lateRequest' || fault === 'lostRequest') throw new Error('Request timed out');

    const response = await deliverRequest(request, write);
    await scheduler.waitForTurn({ delaySteps: fault === 'lateReply' ? pickDelay() : 0 });
    if (fault === 'lostReply') throw new Error('Request timed out');
    return response;
  }

  return {
    call(route, input, options) {
      const key = options?.idempotencyKey;
      const write = {
        key,
        routeId: route.id,
        input,
        isRetry: auditLog.refusedWritesByKey.has(key),
      };
      const fetch = (url, { method, headers, body }) =>
        sendRequest({ url, method, headers, body }, write);
      const client = createHttpClient({ serverUrl: '', getToken: () => device.token, fetch });
      return client.call(route, input, options);
    },
  };
}
