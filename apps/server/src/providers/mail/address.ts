import { domainToASCII } from 'node:url';

/** The address as other systems take it: `test@погода.рф` travels as `test@xn--80afd2bbd.xn--p1ai`. */
export function withAsciiDomain(address: string): string {
  return address.replace(/(?<=@)[^@]+$/, (domain) => domainToASCII(domain) || domain);
}
