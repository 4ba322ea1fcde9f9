import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTES = 8;

/** Identifies a client by its IPv4 address, or by its IPv6 /64, in which it can pick any address. */
export function getClientNetwork(ipAddress: string): string {
  return ipaddr.isValid(ipAddress)
    ? ipaddr.process(ipAddress).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.')
    : ipAddress;
}
