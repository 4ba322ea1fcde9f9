import { describe, expect, it } from 'vitest';
import { getClientNetwork } from './client-network.ts';

describe('getClientNetwork', () => {
  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
  ])('treats %s and %s as one client', (firstAddress, secondAddress) => {
    expect(getClientNetwork(firstAddress)).toBe(getClientNetwork(secondAddress));
  });

  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:2::1'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ])('tells %s from %s', (firstAddress, secondAddress) => {
    expect(getClientNetwork(firstAddress)).not.toBe(getClientNetwork(secondAddress));
  });
});
