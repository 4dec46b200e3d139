import { domainToASCII, domainToUnicode } from 'node:url';

function withDomain(address: string, convert: (domain: string) => string): string {
  return address.replace(/(?<=@)[^@]+$/, (domain) => convert(domain) || domain);
}

/** The address as other systems take it: `test@погода.рф` travels as `test@xn--80afd2bbd.xn--p1ai`. */
export function withAsciiDomain(address: string): string {
  return withDomain(address, domainToASCII);
}

/** Either form may have been stored, since a browser can convert the domain as it is typed. */
export function spellingsOf(address: string): string[] {
  return [address, withAsciiDomain(address), withDomain(address, domainToUnicode)];
}
