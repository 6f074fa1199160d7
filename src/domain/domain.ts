export type DomainKind = 'main' | 'sub' | 'parked' | 'addon';

export interface Domain {
  name: string;
  kind: DomainKind;
  /** From the account's home, such as `/public_html`. Null when it lies outside the home. */
  docRoot: string | null;
}
