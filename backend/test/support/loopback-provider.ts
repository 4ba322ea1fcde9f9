import { json } from 'node:stream/consumers';
import type Anthropic from '@anthropic-ai/sdk';
import { onTestFinished } from 'vitest';
import {
  startLocalHttpServer,
  type LocalResponse,
} from '../../../dev/backend/local-http-server.ts';

/** Returns a table booking as the model writes it, with an empty value for all that is unknown. */
export function buildModelBooking() {
  const endpoint = {
    date: '',
    isDateOrderAmbiguous: false,
    time: '',
    locationName: '',
    airportCode: '',
    timezone: '',
  };
  return {
    type: 'meal' as const,
    isCancelled: false,
    isRental: false,
    name: 'Taberna Azul',
    venueName: '',
    address: '',
    provider: '',
    serviceNumber: '',
    confirmationCode: '',
    seats: [],
    coach: '',
    terminal: '',
    phone: '',
    price: '',
    currency: '',
    freeCancellationDate: '',
    start: { ...endpoint, date: '06-04', time: '20:00' },
    end: endpoint,
  };
}

/** Answers as the Messages API does until the test ends: with each response in turn, then the last. */
export async function startLoopbackProvider(responses: (LocalResponse | Promise<LocalResponse>)[]) {
  const requests: Anthropic.Beta.MessageCreateParams[] = [];
  const { url, stopServer } = await startLocalHttpServer('127.0.0.1', 0, async (request) => {
    requests.push((await json(request)) as Anthropic.Beta.MessageCreateParams);
    return responses[Math.min(requests.length, responses.length) - 1];
  });
  onTestFinished(stopServer);
  return { url, requests };
}
