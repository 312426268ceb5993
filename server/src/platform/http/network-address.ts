import ipaddr from 'ipaddr.js';

/** One subscriber holds a whole IPv6 /64, so limits count it as one address. */
export function networkAddressOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
